import { Screen } from '../../components/Screen';

export function MobilityNeedsScreen() {
  return <Screen title="MobilityNeeds">{null}</Screen>;
}
