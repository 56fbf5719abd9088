// "Cancel ride", with the question that names the fee.

import { useTranslation } from 'react-i18next';

import { useRideCancellation } from '../../hooks/ride/useRideCancellation';
import { useIsOnline } from '../../hooks/useAppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useSupportContact } from '../../hooks/useSupportContact';
import type { Ride } from '../../services/types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { ErrorNotice } from '../ErrorNotice';
import { Notice } from '../Notice';
import { SplitRow } from '../SplitRow';

type CancelRideButtonProps = {
  ride: Ride;
};

export function CancelRideButton({ ride }: CancelRideButtonProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { phone } = useSupportContact();
  const isOnline = useIsOnline();
  const cancellation = useRideCancellation(ride);

  const feeCents = cancellation.quote?.feeCents ?? 0;
  const isFree = feeCents === 0;
  const fee = formatMoney(feeCents);
  const amount = formatMoney(ride.payment.amountCents);

  return (
    <>
      <Button
        variant="destructive"
        label={t('ride.cancel.action')}
        isDisabled={!isOnline}
        isLoading={cancellation.isQuoting}
        onPress={cancellation.requestQuote}
      />
      {cancellation.quote && (
        <ConfirmSheet
          isVisible
          title={t('ride.cancel.title')}
          message={
            isFree
              ? t('ride.cancel.freeMessage', { amount })
              : t('ride.cancel.feeMessage')
          }
          confirmButton={{
            label: isFree
              ? t('ride.cancel.confirmFree')
              : t('ride.cancel.confirmWithFee', { fee }),
            isDisabled: !isOnline,
            isLoading: cancellation.isCancelling,
            onPress: () => cancellation.confirmFee(feeCents),
          }}
          cancelLabel={t('ride.cancel.keep')}
          onCancel={cancellation.dismissQuote}
        >
          {cancellation.quote.hasChanged && (
            <Notice
              tone="warning"
              title={t('ride.cancel.feeChangedTitle')}
              message={t('ride.cancel.feeChangedMessage')}
            />
          )}
          {!isFree && (
            <Card accessible>
              <SplitRow value={<AppText variant="title">{fee}</AppText>}>
                <AppText variant="label">{t('ride.cancel.fee')}</AppText>
              </SplitRow>
            </Card>
          )}
          {isOnline ? (
            <ErrorNotice error={cancellation.error} />
          ) : (
            <Notice
              tone="warning"
              message={t('ride.cancel.offline', { phone })}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
