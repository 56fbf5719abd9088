// The bottom sheet above a map. It fits its content and never closes.

import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { createLayoutHandler } from '../../helpers/layout';
import { createStylesHook, radius, spacing } from '../../theme';

export const SHEET_HANDLE_HEIGHT = 22;
const COLLAPSED_HEIGHT = 104;

// The sheet takes its background as a component type, which cannot be given props.
const ControlsContext = createContext<ReactNode>(null);

type MapSheetProps = {
  /** Height when expanded, including the handle; taller content scrolls. */
  height: number;
  bottomInset: number;
  /** Floats on the map along the sheet's top edge. */
  controls: ReactNode;
  onContentHeightChange: (height: number) => void;
  children: ReactNode;
};

export function MapSheet({
  height,
  bottomInset,
  controls,
  onContentHeightChange,
  children,
}: MapSheetProps) {
  const styles = useStyles();
  const snapPoints = useMemo(
    () => [COLLAPSED_HEIGHT, Math.max(height, COLLAPSED_HEIGHT + 1)],
    [height]
  );

  return (
    <ControlsContext value={controls}>
      <BottomSheet
        index={1}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enableOverDrag={false}
        animateOnMount={false}
        // Otherwise iOS reads the sheet as one element and hides its content.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <BottomSheetScrollView>
          <View
            onLayout={createLayoutHandler(size =>
              onContentHeightChange(size.height)
            )}
            style={[styles.content, { paddingBottom: bottomInset + spacing.s }]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </ControlsContext>
  );
}

function SheetBackground() {
  const styles = useStyles();
  const controls = useContext(ControlsContext);
  return (
    <View style={styles.background}>
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

function SheetHandle() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { animatedIndex, collapse, expand } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label={t('common.map.toggleSheet')}
      hitSlop={{ top: spacing.m, bottom: spacing.m }}
      onPress={() => (animatedIndex.get() < 0.5 ? expand() : collapse())}
      style={styles.handle}
    >
      <View style={styles.grip} />
    </Pressable>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  controls: {
    position: 'absolute',
    bottom: '100%',
    left: spacing.m,
    right: spacing.l,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingBottom: spacing.s,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: floatingShadow,
  },
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', paddingTop: 10 },
  grip: {
    width: 44,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.handle,
  },
  content: { gap: spacing.m, paddingHorizontal: spacing.xl },
}));
