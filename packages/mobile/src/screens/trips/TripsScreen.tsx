// The Trips tab: the rider's rides, or for a guest the offer to sign in.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TripList } from '../../components/trips/TripList';
import { useIsSignedIn } from '../../hooks/useAppContext';

export function TripsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  return (
    <Screen title={t('trips.title')} isScrollable={!isSignedIn}>
      {isSignedIn ? (
        <TripList />
      ) : (
        <EmptyState
          title={t('trips.guest.title')}
          message={t('trips.guest.message')}
          action={{
            label: t('common.signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      )}
    </Screen>
  );
}
