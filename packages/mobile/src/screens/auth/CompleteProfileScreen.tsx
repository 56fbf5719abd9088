import { Screen } from '../../components/Screen';

export function CompleteProfileScreen() {
  return <Screen title="CompleteProfile">{null}</Screen>;
}
