// The Profile rows that booking uses: places, cards and mobility needs.

import { useNavigation } from '@react-navigation/native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';

import { formatCardBrand } from '../../helpers/cards';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { usePaymentMethods } from '../../hooks/usePaymentMethods';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

export function RideSettingsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const placeCount = useSavedPlaces().data?.length;
  const card = usePaymentMethods().data?.find(({ isDefault }) => isDefault);
  const isNarrow = useIsNarrow();

  return (
    <ListGroup>
      <ListRow
        icon={Bookmark}
        title={t('profile.savedPlaces.title')}
        value={placeCount ? String(placeCount) : null}
        hasChevron
        onPress={() => navigation.navigate('SavedPlaces')}
      />
      <ListRow
        icon={CreditCard}
        title={t('profile.paymentMethods.title')}
        value={
          card && !isNarrow
            ? `${formatCardBrand(card.brand)} ${card.last4}`
            : card?.last4
        }
        hasChevron
        onPress={() => navigation.navigate('PaymentMethods')}
      />
      <ListRow
        icon={Accessibility}
        title={t('booking.needs.title')}
        hasChevron
        onPress={() => navigation.navigate('MobilityNeeds')}
      />
    </ListGroup>
  );
}
