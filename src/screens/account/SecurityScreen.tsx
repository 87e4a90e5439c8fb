import { Screen } from '../../components/Screen';

export function SecurityScreen() {
  return <Screen title="Security">{null}</Screen>;
}
