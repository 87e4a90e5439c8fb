import { Screen } from '../../components/Screen';

export function MembersScreen() {
  return <Screen title="Members">{null}</Screen>;
}
