import { Screen } from '../../components/Screen';

export function PaymentMethodsScreen() {
  return <Screen title="PaymentMethods">{null}</Screen>;
}
