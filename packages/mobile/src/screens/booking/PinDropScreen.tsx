import { Screen } from '../../components/Screen';

export function PinDropScreen() {
  return <Screen title="PinDrop">{null}</Screen>;
}
