// Payment confirm: the itinerary, the card and the order button.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookingCheck } from '../../components/booking/BookingCheck';
import { OfferCountdown } from '../../components/booking/OfferCountdown';
import { OfflineBookingNotice } from '../../components/booking/OfflineBookingNotice';
import { OrderFooter } from '../../components/booking/OrderFooter';
import { TripCardPicker } from '../../components/booking/TripCardPicker';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton } from '../../components/Skeleton';
import { Timeline } from '../../components/Timeline';
import { describeBookingRefusal } from '../../helpers/booking/bookingErrors';
import { buildItinerary } from '../../helpers/booking/itinerary';
import { useBooking } from '../../hooks/booking/useBooking';
import { useTripCard } from '../../hooks/booking/useTripCard';
import { useIsOnline } from '../../hooks/useAppContext';
import { useArea } from '../../hooks/useArea';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function PaymentConfirmScreen({
  route: { params },
}: ScreenProps<'PaymentConfirm'>) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { cancelFreeMinutes } = useArea();
  const isOnline = useIsOnline();
  const { cardsQuery, card, selectCard } = useTripCard();
  const booking = useBooking(params, card?.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { offer, destAddress } = params;
  const { phase, refusal } = booking;
  const isPaying = phase === 'paying';

  if (phase === 'checking') {
    return <BookingCheck />;
  }

  const changeCardAction = {
    label: t('payment.declined.useAnotherCard'),
    onPress: () => setIsPickerOpen(true),
  };
  return (
    <Screen
      // A new key scrolls back to the top, where the refusal is explained.
      key={refusal?.body.code}
      title={t('payment.title')}
      canGoBack={!isPaying}
      footer={
        <OrderFooter
          offer={offer}
          refusal={refusal}
          isPaying={isPaying}
          needsCard={cardsQuery.data?.length === 0}
          onPay={card && (() => booking.bookOffer(card.id))}
        />
      }
    >
      {!isOnline && <OfflineBookingNotice />}
      {refusal && (
        <Notice
          tone={
            refusal.body.code === 'ride_already_active' ? 'warning' : 'error'
          }
          {...describeBookingRefusal(refusal, t)}
          action={
            refusal.body.code === 'declined' ? changeCardAction : undefined
          }
        />
      )}
      <View style={styles.section}>
        <View style={styles.sectionHeader}>
          <SectionTitle title={t('payment.ride')} />
          {booking.isOfferOpen && (
            <OfferCountdown expiresAt={offer.expiresAt} />
          )}
        </View>
        <Card style={styles.itinerary}>
          <Timeline items={buildItinerary(offer, destAddress, t, formatter)} />
        </Card>
      </View>
      <View style={styles.section}>
        <SectionTitle title={t('payment.method')} />
        {cardsQuery.data ? (
          <TripCardPicker
            cards={cardsQuery.data}
            selectedCard={card}
            isOpen={isPickerOpen}
            isLocked={isPaying}
            onOpenChange={setIsPickerOpen}
            onSelect={selectCard}
          />
        ) : (
          <ErrorNotice error={cardsQuery.error} onRetry={cardsQuery.refetch} />
        )}
        {cardsQuery.isPending && <Skeleton shape="cards" count={1} />}
      </View>
      <Notice
        tone="accent"
        message={t('payment.cancellationTerms', { count: cancelFreeMinutes })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.s },
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.m,
  },
  itinerary: { paddingVertical: 14 },
});
