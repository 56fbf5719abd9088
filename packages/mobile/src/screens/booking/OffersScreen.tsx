import { Screen } from '../../components/Screen';

export function OffersScreen() {
  return <Screen title="Offers">{null}</Screen>;
}
