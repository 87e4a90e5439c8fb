import { Screen } from '../../components/Screen';

export function ScannerScreen() {
  return <Screen title="Scanner">{null}</Screen>;
}
