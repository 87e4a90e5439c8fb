import { Screen } from '../../components/Screen';

export function ShareScreen() {
  return <Screen title="Share">{null}</Screen>;
}
