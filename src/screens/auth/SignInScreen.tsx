import { Screen } from '../../components/Screen';

export function SignInScreen() {
  return <Screen title="SignIn">{null}</Screen>;
}
