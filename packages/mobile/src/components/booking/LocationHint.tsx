// Says why the current location cannot start a trip, and what to do about it.

import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { isInsideArea } from '../../helpers/geometry';
import { useRiderLocation } from '../../hooks/booking/useRiderLocation';
import { useArea } from '../../hooks/useArea';
import { useRequestLocation } from '../../hooks/useRequestLocation';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

const HINTS = {
  undetermined: { icon: LocateFixed, iconTone: 'accent' },
  denied: { icon: LocateOff, iconTone: 'neutral' },
  unavailable: { icon: LocateOff, iconTone: 'warning' },
  outside: { icon: MapPinOff, iconTone: 'warning' },
} as const;

export function LocationHint() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const area = useArea();
  const { status, position } = useRiderLocation();
  const requestLocation = useRequestLocation();
  const hint = position && !isInsideArea(position, area) ? 'outside' : status;

  if (hint === 'known' || hint === 'locating') {
    return null;
  }

  function handlePress() {
    return hint === 'undetermined' || hint === 'denied'
      ? requestLocation()
      : navigation.navigate('AddressSearch', { purpose: 'origin' });
  }

  return (
    <ListGroup>
      <ListRow
        {...HINTS[hint]}
        title={t(`booking.location.${hint}.title`)}
        subtitle={t(`booking.location.${hint}.message`, { area: area.name })}
        hasChevron
        onPress={handlePress}
      />
    </ListGroup>
  );
}
