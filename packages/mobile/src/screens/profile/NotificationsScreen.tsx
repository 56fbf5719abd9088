// Chooses which notifications the rider gets, and shows a missing permission.

import BellOff from 'lucide-react-native/icons/bell-off';
import BusFront from 'lucide-react-native/icons/bus-front';
import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ErrorNotice } from '../../components/ErrorNotice';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { Footnote } from '../../components/profile/Footnote';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useNotificationPermission } from '../../hooks/profile/useNotificationPermission';
import { useUpdateUser, useUser } from '../../hooks/useUser';
import type { NotificationSettings } from '../../services/types';

const SETTINGS = [
  { name: 'rideUpdates', icon: BusFront },
  { name: 'delays', icon: Clock },
  { name: 'reminders', icon: Footprints },
] as const;

function PermissionNotice() {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();

  switch (permission) {
    case 'denied':
      return (
        <Notice
          tone="warning"
          icon={BellOff}
          title={t('profile.notifications.deniedTitle')}
          message={t('profile.notifications.deniedMessage')}
          action={{
            label: t('profile.notifications.openSettings'),
            onPress: () => void Linking.openSettings(),
          }}
        />
      );
    case 'undetermined':
      return (
        <Notice
          tone="accent"
          message={t('profile.notifications.undeterminedMessage')}
          action={{
            label: t('profile.notifications.allow'),
            onPress: requestPermission,
          }}
        />
      );
    default:
      return null;
  }
}

type SettingSwitchesProps = {
  savedSettings: NotificationSettings;
};

function SettingSwitches({ savedSettings }: SettingSwitchesProps) {
  const { t } = useTranslation();
  const update = useUpdateUser();
  // A switch moves at once, and moves back if saving fails.
  const settings = {
    ...savedSettings,
    ...(update.isPending && update.variables.notificationSettings),
  };

  return (
    <>
      <ErrorNotice error={update.error} />
      <ListGroup>
        {SETTINGS.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            iconTone="accent"
            title={t(`profile.notifications.${name}.title`)}
            subtitle={t(`profile.notifications.${name}.description`)}
            isOn={settings[name]}
            onChange={isOn =>
              update.mutate({
                notificationSettings: { ...settings, [name]: isOn },
              })
            }
          />
        ))}
      </ListGroup>
      <Footnote text={t('profile.notifications.note')} />
    </>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const userQuery = useUser();
  return (
    <Screen title={t('profile.notifications.title')}>
      <PermissionNotice />
      <QueryContent query={userQuery}>
        {user => <SettingSwitches savedSettings={user.notificationSettings} />}
      </QueryContent>
    </Screen>
  );
}
