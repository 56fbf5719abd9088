// The paged list of upcoming and past rides.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { groupRides } from '../../helpers/rideSections';
import {
  usePreloadRide,
  useRideHistory,
} from '../../hooks/trips/useRideHistory';
import { useFormatter } from '../../hooks/useFormatter';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import type { Ride } from '../../services/types';
import { spacing } from '../../theme';
import { EmptyState } from '../EmptyState';
import { ErrorNotice } from '../ErrorNotice';
import { QueryContent } from '../QueryContent';
import { SectionTitle } from '../SectionTitle';
import { Skeleton } from '../Skeleton';
import { TripCard } from './TripCard';

export function TripList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormatter();
  const history = useRideHistory();
  const preloadRide = usePreloadRide();
  const { data: savedPlaces = [] } = useSavedPlaces();
  const refreshControl = useRefreshControl(history.refetch);

  function handleEndReached() {
    if (history.hasNextPage && !history.isFetchNextPageError) {
      void history.fetchNextPage({ cancelRefetch: false });
    }
  }

  function handleRidePress(ride: Ride) {
    preloadRide(ride);
    navigation.navigate('TripDetail', { rideId: ride.id });
  }

  return (
    <SectionList
      sections={groupRides(
        history.data ?? [],
        t('trips.upcoming'),
        formatMonth
      )}
      keyExtractor={ride => ride.id}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionTitle title={section.title} />
        </View>
      )}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <TripCard
            ride={item}
            savedPlaces={savedPlaces}
            onPress={() => handleRidePress(item)}
          />
        </View>
      )}
      ListEmptyComponent={
        <QueryContent query={history} skeletonShape="cards">
          {() => (
            <EmptyState
              title={t('trips.empty.title')}
              message={t('trips.empty.message')}
              action={{
                label: t('trips.empty.action'),
                onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
              }}
            />
          )}
        </QueryContent>
      }
      ListFooterComponent={
        history.isFetchingNextPage ? (
          <Skeleton shape="cards" count={1} />
        ) : (
          <ErrorNotice
            error={history.isFetchNextPageError ? history.error : null}
            onRetry={history.fetchNextPage}
          />
        )
      }
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.l,
  },
  sectionHeader: { paddingTop: spacing.s, paddingBottom: 10 },
  item: { paddingBottom: spacing.m },
});
