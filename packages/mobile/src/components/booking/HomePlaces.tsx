// Home's one-tap destinations: the Home and Work shortcuts and recent places.

import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { convertSavedPlace } from '../../helpers/booking/tripEnds';
import type { ShortcutKind } from '../../helpers/savedPlaces';
import { useRecentPlaces } from '../../hooks/booking/useRecentPlaces';
import { useIsSignedIn } from '../../hooks/useAppContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import type { TripEnd } from '../../stores/tripDraftStore';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { SAVED_PLACE_ICONS } from '../placeIcons';
import { Touchable } from '../Touchable';
import { RecentPlaceRows } from './RecentPlaceRows';

type HomePlacesProps = {
  recentPlaceCount: number;
  onSelect: (place: TripEnd) => unknown;
};

export function HomePlaces({ recentPlaceCount, onSelect }: HomePlacesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const isLargeText = useIsLargeText();
  const recentPlaces = useRecentPlaces().slice(0, recentPlaceCount);

  return (
    <View style={styles.places}>
      {isSignedIn ? (
        <View style={!isLargeText && styles.shortcuts}>
          <Shortcut kind="home" onSelect={onSelect} />
          <Shortcut kind="work" onSelect={onSelect} />
        </View>
      ) : (
        <ListRow
          icon={LogIn}
          iconTone="accent"
          title={t('booking.home.guestTitle')}
          subtitle={t('booking.home.guestMessage')}
          hasChevron
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {recentPlaces.length > 0 && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      <RecentPlaceRows places={recentPlaces} onSelect={onSelect} />
    </View>
  );
}

type ShortcutProps = {
  kind: ShortcutKind;
  onSelect: (place: TripEnd) => unknown;
};

function Shortcut({ kind, onSelect }: ShortcutProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { data: savedPlaces } = useSavedPlaces();
  const place = savedPlaces?.find(candidate => candidate.kind === kind);
  const label = t(`booking.shortcuts.label.${kind}`);
  const detail = savedPlaces
    ? (place?.address ?? t('booking.shortcuts.addAddress'))
    : '…';

  function handlePress() {
    return place
      ? onSelect(convertSavedPlace(place))
      : navigation.navigate('AddressSearch', { purpose: 'savedPlace', label });
  }

  return (
    <Touchable
      aria-label={`${label}, ${detail}`}
      disabled={!savedPlaces}
      onPress={handlePress}
      style={[styles.shortcut, !isLargeText && styles.column]}
    >
      <IconCircle icon={SAVED_PLACE_ICONS[kind]} tone="accent" />
      <View style={styles.column}>
        <AppText variant="label">{label}</AppText>
        <AppText
          variant="caption"
          color={savedPlaces && !place ? 'accent' : 'secondaryText'}
          numberOfLines={isLargeText ? undefined : 1}
        >
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  places: { marginTop: -spacing.xs },
  shortcuts: { flexDirection: 'row', gap: spacing.s },
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.s,
  },
  column: { flex: 1 },
  divider: { marginVertical: spacing.xs },
});
