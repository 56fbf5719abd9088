import { Screen } from '../../components/Screen';

export function AddSavedPlaceScreen() {
  return <Screen title="AddSavedPlace">{null}</Screen>;
}
