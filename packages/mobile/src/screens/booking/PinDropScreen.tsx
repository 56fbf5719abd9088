// Pin drop: chooses a place by moving the map under a pin.

import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PIN_ZOOM, PinMap } from '../../components/booking/PinMap';
import { Button } from '../../components/Button';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { isInOrNearArea } from '../../helpers/booking/tripEnds';
import { fitCamera } from '../../helpers/camera';
import { getAreaVertices, isInsideArea } from '../../helpers/geometry';
import { useAddressLookup } from '../../hooks/booking/useAddressLookup';
import { usePlaceSelection } from '../../hooks/booking/usePlaceSelection';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppContext';
import { useArea } from '../../hooks/useArea';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import type { PlacePurpose, ScreenProps } from '../../navigation/types';
import type { MapCamera } from '../../platform/map';
import { createStylesHook, radius, spacing } from '../../theme';

const TOWN_ZOOM = 13.5;

export function PinDropScreen({ route: { params } }: ScreenProps<'PinDrop'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const area = useArea();
  const { selectPlace } = usePlaceSelection(params);
  const initialCamera = useInitialCamera(params);
  const [coordinate, setCoordinate] = useState(initialCamera.center);
  const [isMoving, setIsMoving] = useState(false);
  const isInside = isInsideArea(coordinate, area);
  const { end, hasAddress, isResolving } = useAddressLookup(
    isInside ? coordinate : null
  );
  useLocationWatch();

  const isSettled = !isMoving && !isResolving;
  const row = describePin();
  useAnnouncement(isSettled ? row.title : null);

  function describePin(): ListRowProps {
    if (!isSettled) {
      return { title: t('booking.pin.resolving'), titleColor: 'secondaryText' };
    }
    if (!end) {
      return {
        icon: MapPinOff,
        iconTone: 'error',
        title: t('booking.problem.outsideTitle'),
        titleColor: 'error',
        subtitle: t('booking.pin.outside'),
      };
    }
    return {
      title: end.name,
      subtitle: hasAddress ? end.detail : t('booking.pin.unknownAddress'),
    };
  }

  return (
    <View style={styles.screen}>
      <PinMap
        initialCamera={initialCamera}
        isMoving={isMoving}
        onMoveStart={() => setIsMoving(true)}
        onMoveEnd={center => {
          setCoordinate(center);
          setIsMoving(false);
        }}
      />
      <View
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.s }]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.address}>
          {!isLargeText && <SectionTitle title={t('booking.pin.hint')} />}
          <ListRow icon={MapPin} iconTone="neutral" {...row} />
        </ScrollView>
        <Button
          label={t(`booking.pin.confirm.${params.purpose}`)}
          isDisabled={!isSettled || !end}
          onPress={() => end && selectPlace(end)}
        />
      </View>
    </View>
  );
}

/** Starts at the end being changed, else at the rider, else over the town. */
function useInitialCamera({ purpose }: PlacePurpose): MapCamera {
  const area = useArea();
  const size = useWindowDimensions();
  const position = useAppStore('location', state => state.coordinate);
  const end = useAppStore('tripDraft', state =>
    purpose === 'savedPlace' ? null : state[purpose]
  );

  if (end && end !== 'currentLocation' && isInOrNearArea(end, area)) {
    const zoom = isInsideArea(end, area) ? PIN_ZOOM : TOWN_ZOOM;
    return { center: { lat: end.lat, lng: end.lng }, zoom };
  }
  if (position && isInsideArea(position, area)) {
    return { center: position, zoom: PIN_ZOOM };
  }
  return fitCamera(getAreaVertices(area), {
    size,
    padding: { top: 0, right: 0, bottom: 0, left: 0 },
    minZoom: TOWN_ZOOM,
    maxZoom: TOWN_ZOOM,
  });
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  panel: {
    maxHeight: '62%',
    gap: spacing.s,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: floatingShadow,
  },
  // Fits two lines, so that the map does not resize as the address changes.
  address: { minHeight: 80, gap: spacing.xs },
}));
