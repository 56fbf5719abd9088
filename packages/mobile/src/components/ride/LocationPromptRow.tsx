// Offers to turn on the location, without which directions cannot follow.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAppStore } from '../../hooks/useAppContext';
import { ListRow } from '../ListRow';

export function LocationPromptRow() {
  const { t } = useTranslation();
  const permission = useAppStore('location', state => state.permission);
  const requestPermission = useAppStore(
    'location',
    state => state.requestPermission
  );

  if (permission === 'granted') {
    return null;
  }

  async function handlePress() {
    // After a refusal the system no longer prompts; only its settings can help.
    if ((await requestPermission()) === 'denied' && permission === 'denied') {
      await Linking.openSettings();
    }
  }

  return (
    <ListRow
      icon={LocateFixed}
      iconTone="neutral"
      title={t('ride.location.title')}
      subtitle={t(`ride.location.${permission}`)}
      hasChevron
      onPress={handlePress}
    />
  );
}
