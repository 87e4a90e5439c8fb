import { Screen } from '../../components/Screen';

export function WelcomeScreen() {
  return <Screen title="Welcome">{null}</Screen>;
}
