import { Screen } from '../../components/Screen';

export function CheckFileScreen() {
  return <Screen title="CheckFile">{null}</Screen>;
}
