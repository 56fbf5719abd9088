// Offers to turn on the location, without which directions cannot follow.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppContext';
import { useRequestLocation } from '../../hooks/useRequestLocation';
import { ListRow } from '../ListRow';

export function LocationPromptRow() {
  const { t } = useTranslation();
  const permission = useAppStore('location', state => state.permission);
  const requestLocation = useRequestLocation();

  if (permission === 'granted') {
    return null;
  }

  return (
    <ListRow
      icon={LocateFixed}
      iconTone="neutral"
      title={t('ride.location.title')}
      subtitle={t(`ride.location.${permission}`)}
      hasChevron
      onPress={requestLocation}
    />
  );
}
