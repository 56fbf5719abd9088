import { Screen } from '../../components/Screen';

export function TripDetailScreen() {
  return <Screen title="TripDetail">{null}</Screen>;
}
