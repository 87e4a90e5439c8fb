import { Screen } from '../../components/Screen';

export function FilingScreen() {
  return <Screen title="Filing">{null}</Screen>;
}
