import { Screen } from '../../components/Screen';

export function FileScreen() {
  return <Screen title="File">{null}</Screen>;
}
