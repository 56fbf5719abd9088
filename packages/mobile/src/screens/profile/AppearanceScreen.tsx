import { Screen } from '../../components/Screen';

export function AppearanceScreen() {
  return <Screen title="Appearance">{null}</Screen>;
}
