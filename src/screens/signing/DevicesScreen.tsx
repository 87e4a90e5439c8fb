import { Screen } from '../../components/Screen';

export function DevicesScreen() {
  return <Screen title="Devices">{null}</Screen>;
}
