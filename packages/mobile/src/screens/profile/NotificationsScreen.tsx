import { Screen } from '../../components/Screen';

export function NotificationsScreen() {
  return <Screen title="Notifications">{null}</Screen>;
}
