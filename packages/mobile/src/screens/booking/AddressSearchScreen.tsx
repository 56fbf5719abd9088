import { Screen } from '../../components/Screen';

export function AddressSearchScreen() {
  return <Screen title="AddressSearch">{null}</Screen>;
}
