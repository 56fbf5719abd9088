// Offers: the rides that dispatch can give for the trip draft.

import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { NoOffers } from '../../components/booking/NoOffers';
import { OfferCountdown } from '../../components/booking/OfferCountdown';
import { OfferList } from '../../components/booking/OfferList';
import { OfferOverlays } from '../../components/booking/OfferOverlays';
import { OffersHeader } from '../../components/booking/OffersHeader';
import { OfflineBookingNotice } from '../../components/booking/OfflineBookingNotice';
import { TripFields } from '../../components/booking/TripFields';
import { Button } from '../../components/Button';
import { MapScreenLayout } from '../../components/map/MapScreenLayout';
import { getTripCoordinates } from '../../components/map/TripRoute';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { getAreaVertices, isInsideArea } from '../../helpers/geometry';
import { useOffers } from '../../hooks/booking/useOffers';
import { useTripEnds } from '../../hooks/booking/useTripEnds';
import { useIsOnline, useIsSignedIn } from '../../hooks/useAppContext';
import { useArea } from '../../hooks/useArea';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const MAX_ZOOM = 16;
/** On a shorter screen, From and To above the map would cover the route. */
const MIN_HEIGHT_FOR_FLOATING_FIELDS = 720;

export function OffersScreen({ navigation }: ScreenProps<'Offers'>) {
  const { t } = useTranslation();
  const area = useArea();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const { height } = useWindowDimensions();
  const areFieldsFloating =
    !useIsLargeText() && height >= MIN_HEIGHT_FOR_FLOATING_FIELDS;
  const { origin, destination, names, isLocating, isResolvingAddress } =
    useTripEnds();
  const { offers, selectedOffer, error, isUpdating, ...offerState } = useOffers(
    origin,
    destination
  );

  const unknownEnd = origin ? 'destination' : 'origin';
  const missingEnd = isLocating || (origin && destination) ? null : unknownEnd;
  const hasNoOffers = Boolean(missingEnd || error || offers?.length === 0);

  function getFocusCoordinates() {
    if (selectedOffer) {
      return getTripCoordinates(selectedOffer);
    }
    const ends = [origin, destination]
      .filter(end => end !== null)
      .filter(end => isInsideArea(end, area));
    return ends.length === 2 ? ends : getAreaVertices(area);
  }

  function handleBook() {
    if (!isSignedIn) {
      navigation.navigate('SignIn');
    } else if (selectedOffer && origin && destination) {
      navigation.navigate('PaymentConfirm', {
        offer: selectedOffer,
        originAddress: origin.name,
        destAddress: destination.name,
      });
    }
  }

  return (
    <MapScreenLayout
      focus={{
        key: selectedOffer?.id ?? 'ends',
        coordinates: getFocusCoordinates(),
        maxZoom: MAX_ZOOM,
      }}
      overlays={
        <OfferOverlays
          offer={selectedOffer}
          origin={origin}
          destination={destination}
        />
      }
      header={
        <View style={styles.header}>
          <BackButton isFloating />
          {areFieldsFloating && <TripFields names={names} isFloating />}
        </View>
      }
      footer={
        !hasNoOffers && (
          <Button
            label={t('booking.offers.book')}
            isDisabled={
              !selectedOffer || isUpdating || isResolvingAddress || !isOnline
            }
            onPress={handleBook}
          />
        )
      }
    >
      <OffersHeader>
        {selectedOffer && !isUpdating ? (
          <OfferCountdown expiresAt={selectedOffer.expiresAt} />
        ) : (
          !hasNoOffers && (
            <AppText variant="caption" color="secondaryText">
              {t(`booking.offers.${isLocating ? 'locating' : 'searching'}`)}
            </AppText>
          )
        )}
      </OffersHeader>
      {selectedOffer && !isOnline && <OfflineBookingNotice />}
      {selectedOffer && offerState.haveOffersExpired && (
        <Notice
          tone="warning"
          icon={RefreshCw}
          title={t('booking.offers.expired')}
        />
      )}
      {offers && selectedOffer && destination && (
        <OfferList
          offers={offers}
          selectedId={selectedOffer.id}
          destinationName={destination.name}
          isUpdating={isUpdating}
          onSelect={offerState.selectOffer}
        />
      )}
      {hasNoOffers && (
        <NoOffers
          missingEnd={missingEnd}
          error={error}
          isRetrying={isUpdating && isOnline}
          onRetry={offerState.refetchOffers}
        />
      )}
      {!hasNoOffers && !offers && <Skeleton shape="cards" count={4} />}
      {!areFieldsFloating && <TripFields names={names} />}
    </MapScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.s, pointerEvents: 'box-none' },
});
