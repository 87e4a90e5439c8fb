import { Screen } from '../../components/Screen';

export function PrivacyScreen() {
  return <Screen title="Privacy">{null}</Screen>;
}
