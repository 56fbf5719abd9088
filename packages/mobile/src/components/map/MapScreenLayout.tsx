// The frame of a map screen: a full-bleed map, floating controls and one sheet.

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createLayoutHandler } from '../../helpers/layout';
import {
  useFollowingCamera,
  type MapFocus,
} from '../../hooks/useFollowingCamera';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStylesHook, spacing } from '../../theme';
import { Divider } from '../Divider';
import { IconButton } from '../IconButton';
import { OfflineBanner } from '../OfflineBanner';
import { AreaMap } from './AreaMap';
import { MapAttribution } from './MapAttribution';
import { MapSheet, SHEET_HANDLE_HEIGHT } from './MapSheet';

/** Room around the focus for markers and their labels. */
const FOCUS_MARGIN = { top: 44, side: 48, bottom: 36 };
/** On small screens the focus keeps this height by reaching under the header. */
const MIN_FOCUS_HEIGHT = 90;
const LOCATE_BUTTON_CLEARANCE = 56;
/** Stays visible below the header, however long the sheet's content. */
const MIN_OPEN_MAP_HEIGHT = 180;
/** Limits that height on small screens. */
const MAX_RESERVED_MAP_SHARE = 0.39;

type MapScreenLayoutProps = {
  /** What the camera fits into the part that the sheet leaves visible. */
  focus: MapFocus;
  /** Markers and lines. */
  overlays?: ReactNode;
  hasStops?: boolean;
  /** Floats at the top, such as the back button. */
  header?: ReactNode;
  /** Stays below the sheet. With large text it scrolls with the content. */
  footer?: ReactNode;
  /** Keeps the re-centre button visible, which otherwise appears after a pan. */
  locateButton?: { label: string; onPress: () => unknown };
  /** The sheet's content. */
  children: ReactNode;
};

export function MapScreenLayout({
  focus,
  overlays,
  hasStops,
  header,
  footer,
  locateButton,
  children,
}: MapScreenLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isMotionReduced = useReducedMotion();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const isFooterPinned = Boolean(footer) && !isLargeText;

  const [size, setSize] = useState({
    width: windowSize.width,
    height: windowSize.height,
  });
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState<number | null>(null);

  const headerBottom = insets.top + spacing.s + headerHeight;
  const minMapHeight = Math.max(
    headerBottom + (locateButton ? LOCATE_BUTTON_CLEARANCE : spacing.xxxl),
    isLargeText
      ? 0
      : Math.min(
          headerBottom + MIN_OPEN_MAP_HEIGHT,
          windowSize.height * MAX_RESERVED_MAP_SHARE
        )
  );
  const fullSheetHeight =
    Math.ceil(contentHeight ?? size.height / 2) + SHEET_HANDLE_HEIGHT;
  const sheetHeight = Math.min(fullSheetHeight, size.height - minMapHeight);

  const bottomPadding = sheetHeight + FOCUS_MARGIN.bottom;
  const { camera, isFollowing, stopFollowing, resumeFollowing } =
    useFollowingCamera(focus, size, {
      top: Math.min(
        headerBottom + FOCUS_MARGIN.top,
        Math.max(size.height - bottomPadding - MIN_FOCUS_HEIGHT, insets.top)
      ),
      right: FOCUS_MARGIN.side,
      bottom: bottomPadding,
      left: FOCUS_MARGIN.side,
    });

  function handleRecenter() {
    resumeFollowing();
    return locateButton?.onPress();
  }

  return (
    <View style={styles.screen}>
      <View onLayout={createLayoutHandler(setSize)} style={styles.mapArea}>
        <AreaMap
          camera={camera}
          isCameraAnimated={!isMotionReduced}
          hasStops={hasStops}
          onPan={stopFollowing}
        >
          {overlays}
        </AreaMap>
        <View
          onLayout={createLayoutHandler(({ height }) =>
            setHeaderHeight(height)
          )}
          style={[styles.header, { top: insets.top + spacing.s }]}
        >
          <OfflineBanner style={styles.offlineBanner} />
          {header}
        </View>
        <MapSheet
          height={sheetHeight}
          bottomInset={isFooterPinned ? 0 : bottomInset}
          controls={
            <>
              <MapAttribution />
              {(locateButton || !isFollowing) && (
                <IconButton
                  icon={LocateFixed}
                  label={locateButton?.label ?? t('common.map.recenter')}
                  isFloating
                  onPress={handleRecenter}
                />
              )}
            </>
          }
          onContentHeightChange={setContentHeight}
        >
          {children}
          {!isFooterPinned && footer}
        </MapSheet>
      </View>
      {isFooterPinned && sheetHeight < fullSheetHeight && <Divider />}
      {isFooterPinned && (
        <View
          style={[styles.footer, { paddingBottom: bottomInset + spacing.s }]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  mapArea: { flex: 1, overflow: 'hidden' },
  header: {
    position: 'absolute',
    left: spacing.l,
    right: spacing.l,
    gap: spacing.s,
    pointerEvents: 'box-none',
  },
  offlineBanner: { boxShadow: floatingShadow },
  footer: {
    gap: spacing.s,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
  },
}));
