import { Screen } from '../../components/Screen';

export function NoticesScreen() {
  return <Screen title="Notices">{null}</Screen>;
}
