// Says why booking is disabled while offline, and whom to call.

import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { useSupportContact } from '../../hooks/useSupportContact';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

export function OfflineBookingNotice() {
  const { t } = useTranslation();
  const { phone, callSupport } = useSupportContact();
  return (
    <ListGroup>
      <ListRow
        icon={Phone}
        iconTone="warning"
        title={t('booking.offline.title')}
        subtitle={t('booking.offline.message', { phone })}
        onPress={callSupport}
      />
    </ListGroup>
  );
}
