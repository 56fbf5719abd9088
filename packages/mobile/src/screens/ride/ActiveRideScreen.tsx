import { Screen } from '../../components/Screen';

export function ActiveRideScreen() {
  return <Screen title="ActiveRide">{null}</Screen>;
}
