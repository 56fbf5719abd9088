// Slides the current banner in from the top, and dismisses it after a while.

import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeOut, SlideInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppStore } from '../hooks/useAppContext';
import { createStylesHook, radius, spacing } from '../theme';
import { ListRow } from './ListRow';

const DISPLAY_DURATION_MS = 8000;

export function BannerHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = useAppStore('banner', state => state.banner);
  const dismissBanner = useAppStore('banner', state => state.dismissBanner);
  useAnnouncement(
    banner && [banner.title, banner.message].filter(Boolean).join('. ')
  );

  useEffect(() => {
    if (!banner) {
      return;
    }
    const timer = setTimeout(dismissBanner, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner, dismissBanner]);

  function handlePress() {
    banner?.onPress?.();
    dismissBanner();
  }

  return (
    <View style={[styles.host, { top: insets.top + spacing.s }]}>
      {banner && (
        <Animated.View
          key={banner.title}
          entering={SlideInUp}
          exiting={FadeOut}
          style={styles.banner}
        >
          <ListRow
            icon={banner.icon}
            iconTone={banner.tone}
            title={banner.title}
            subtitle={banner.message}
            onPress={handlePress}
          />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  host: {
    position: 'absolute',
    left: spacing.l,
    right: spacing.l,
    pointerEvents: 'box-none',
  },
  banner: {
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.l,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
}));
