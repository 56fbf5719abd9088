import { Screen } from '../../components/Screen';

export function RatingScreen() {
  return <Screen title="Rating">{null}</Screen>;
}
