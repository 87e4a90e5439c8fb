import { Screen } from '../../components/Screen';

export function InboxScreen() {
  return <Screen title="Inbox">{null}</Screen>;
}
