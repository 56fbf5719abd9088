import { Screen } from '../../components/Screen';

export function SignInCodeScreen() {
  return <Screen title="SignInCode">{null}</Screen>;
}
