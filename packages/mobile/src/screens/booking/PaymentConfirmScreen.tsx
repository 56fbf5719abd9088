import { Screen } from '../../components/Screen';

export function PaymentConfirmScreen() {
  return <Screen title="PaymentConfirm">{null}</Screen>;
}
