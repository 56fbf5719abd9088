import { Screen } from '../../components/Screen';

export function AccountDataScreen() {
  return <Screen title="AccountData">{null}</Screen>;
}
