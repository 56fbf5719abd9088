// Home: the service area, the current ride, and the start of planning a trip.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HomeNotice } from '../../components/booking/HomeNotice';
import { HomePlaces } from '../../components/booking/HomePlaces';
import { OriginMarker } from '../../components/booking/OriginMarker';
import { ServicePill } from '../../components/booking/ServicePill';
import { TripFields } from '../../components/booking/TripFields';
import { Button } from '../../components/Button';
import { LinkButton } from '../../components/LinkButton';
import { DestinationMarker } from '../../components/map/DestinationMarker';
import { MapScreenLayout } from '../../components/map/MapScreenLayout';
import { RiderMarker } from '../../components/map/RiderMarker';
import { CurrentRideCard } from '../../components/ride/CurrentRideCard';
import { isInOrNearArea } from '../../helpers/booking/tripEnds';
import { getAreaVertices, isInsideArea } from '../../helpers/geometry';
import { useHomeTrip } from '../../hooks/booking/useHomeTrip';
import { useRiderLocation } from '../../hooks/booking/useRiderLocation';
import { useAppStore, useIsOnline } from '../../hooks/useAppContext';
import { useArea } from '../../hooks/useArea';
import type { MapFocus } from '../../hooks/useFollowingCamera';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useRequestLocation } from '../../hooks/useRequestLocation';
import { spacing } from '../../theme';

const STREET_ZOOM = 16;
const RECENT_PLACE_COUNT = 2;

export function HomeScreen() {
  const { t } = useTranslation();
  const area = useArea();
  const trip = useHomeTrip();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const hasRide = useAppStore('currentRide', state => state.rideId !== null);
  const { position } = useRiderLocation();
  const requestLocation = useRequestLocation();
  const [isShowingRider, setIsShowingRider] = useState(false);
  useLocationWatch();

  const { origin, destination } = trip.places;

  function getFocus(): MapFocus {
    if (trip.problem?.kind === 'tooShort') {
      return {
        key: 'ends',
        coordinates: trip.endCoordinates,
        maxZoom: STREET_ZOOM,
      };
    }
    if (isShowingRider && position && isInsideArea(position, area)) {
      return { key: 'rider', coordinates: [position], maxZoom: STREET_ZOOM };
    }
    const nearbyEnds = trip.endCoordinates.filter(end =>
      isInOrNearArea(end, area)
    );
    return {
      key: 'area',
      coordinates: [...getAreaVertices(area), ...nearbyEnds],
    };
  }

  function handleLocate() {
    setIsShowingRider(true);
    return requestLocation();
  }

  return (
    <MapScreenLayout
      focus={getFocus()}
      hasStops
      overlays={
        <>
          {origin && <OriginMarker coordinate={origin} />}
          {destination && <DestinationMarker coordinate={destination} />}
          <RiderMarker />
        </>
      }
      header={isOnline && <ServicePill />}
      locateButton={{ label: t('booking.home.locate'), onPress: handleLocate }}
    >
      <CurrentRideCard />
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {t('booking.home.title')}
        </AppText>
        {!trip.isUntouched && (
          <View style={!isLargeText && styles.clear}>
            <LinkButton
              label={t('booking.home.clear')}
              accessibleName={t('booking.home.clearTrip')}
              onPress={trip.clearTrip}
            />
          </View>
        )}
      </View>
      <TripFields names={trip.names} />
      <HomeNotice problem={trip.problem} usesLocation={trip.usesLocation} />
      {trip.isReady && (
        <Button
          label={t('booking.home.showOffers')}
          isDisabled={!isOnline}
          onPress={trip.showOffers}
        />
      )}
      <HomePlaces
        recentPlaceCount={hasRide || trip.problem ? 0 : RECENT_PLACE_COUNT}
        onSelect={trip.choosePlace}
      />
    </MapScreenLayout>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.m,
    paddingTop: spacing.xs,
  },
  // The touch target must not make the heading taller.
  clear: { marginVertical: -10 },
});
