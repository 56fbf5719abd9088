import { Screen } from '../../components/Screen';

export function AddCardScreen() {
  return <Screen title="AddCard">{null}</Screen>;
}
