// The Profile rows for language, notifications and appearance.

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../../hooks/profile/useNotificationPermission';
import { useAppStore, useIsSignedIn } from '../../hooks/useAppContext';
import { useLanguage } from '../../hooks/useLanguage';
import { useUser } from '../../hooks/useUser';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

function NotificationsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useUser().data?.notificationSettings;
  const { permission } = useNotificationPermission();
  const isOn =
    permission !== 'denied' && Object.values(settings ?? {}).includes(true);

  return (
    <ListRow
      icon={Bell}
      title={t('profile.notifications.title')}
      value={settings && t(`profile.notifications.${isOn ? 'on' : 'off'}`)}
      hasChevron
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

export function AppSettingsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const language = useLanguage();
  const appearance = useAppStore('settings', state => state.appearance);

  return (
    <ListGroup>
      <ListRow
        icon={Languages}
        title={t('profile.language.title')}
        value={t(`profile.language.names.${language}`)}
        hasChevron
        onPress={() => navigation.navigate('Language')}
      />
      {isSignedIn && <NotificationsRow />}
      <ListRow
        icon={SunMoon}
        title={t('profile.appearance.title')}
        value={t(`profile.appearance.${appearance}`)}
        hasChevron
        onPress={() => navigation.navigate('Appearance')}
      />
    </ListGroup>
  );
}
