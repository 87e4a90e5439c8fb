import { Screen } from '../../components/Screen';

export function SignInLinkScreen() {
  return <Screen title="SignInLink">{null}</Screen>;
}
