// Address search: finds the start or destination of a trip, or a place to save.

import CircleX from 'lucide-react-native/icons/circle-x';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PlaceResults } from '../../components/booking/PlaceResults';
import { PlaceSuggestions } from '../../components/booking/PlaceSuggestions';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { usePlaceSelection } from '../../hooks/booking/usePlaceSelection';
import {
  isLocationRuledOut,
  useRiderLocation,
} from '../../hooks/booking/useRiderLocation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

const MAX_TEXT_LENGTH = 200;

export function AddressSearchScreen({
  navigation,
  route: { params },
}: ScreenProps<'AddressSearch'>) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [text, setText] = useState('');
  const selection = usePlaceSelection(params);
  const { data: savedPlaces } = useSavedPlaces();
  const { status: locationStatus } = useRiderLocation();
  useLocationWatch();

  const searchText = text.trim();
  const canUseLocation =
    params.purpose === 'origin' && !isLocationRuledOut(locationStatus);
  const listProps = {
    savedPlaces: params.purpose === 'savedPlace' ? undefined : savedPlaces,
    onSelectSavedPlace: selection.selectSavedPlace,
    onSelectPlace: selection.selectPlace,
  };

  return (
    <Screen
      title={t(`booking.search.title.${params.purpose}`)}
      isScrollable={false}
    >
      <View style={styles.field}>
        <TextField
          label={t('booking.search.label')}
          isLabelInline={!isLargeText}
          isFilled
          icon={isLargeText ? undefined : Search}
          value={text}
          onChangeText={setText}
          maxLength={MAX_TEXT_LENGTH}
          autoFocus
          autoCorrect={false}
          autoComplete="street-address"
          enterKeyHint="search"
          accessory={
            text !== '' && (
              <IconButton
                icon={CircleX}
                iconSize={20}
                color="secondaryText"
                label={t('booking.search.clear')}
                onPress={() => setText('')}
              />
            )
          }
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      >
        <View style={styles.actions}>
          {canUseLocation && !searchText && (
            <ListRow
              icon={LocateFixed}
              iconTone="accent"
              title={t('booking.currentLocation')}
              titleColor="accent"
              onPress={selection.selectCurrentLocation}
            />
          )}
          <ListRow
            icon={MapPinned}
            iconTone="accent"
            title={t('booking.search.chooseOnMap')}
            titleColor="accent"
            onPress={() => navigation.navigate('PinDrop', params)}
          />
        </View>
        <Divider />
        {searchText ? (
          <PlaceResults text={searchText} {...listProps} />
        ) : (
          <PlaceSuggestions {...listProps} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  list: { paddingHorizontal: spacing.xl, paddingBottom: spacing.l },
  actions: { paddingTop: 2, paddingBottom: 6 },
});
