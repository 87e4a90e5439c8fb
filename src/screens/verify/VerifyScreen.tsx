import { Screen } from '../../components/Screen';

export function VerifyScreen() {
  return <Screen title="Verify">{null}</Screen>;
}
