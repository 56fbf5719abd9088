// A screen's title: large on a tab, and centred beside "Back" elsewhere.

import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

type ScreenHeaderProps = {
  title?: string;
  isLarge: boolean;
  canGoBack: boolean;
};

export function ScreenHeader({ title, isLarge, canGoBack }: ScreenHeaderProps) {
  if (isLarge) {
    return (
      <AppText role="heading" variant="display" style={styles.largeTitle}>
        {title}
      </AppText>
    );
  }

  return (
    <View style={styles.header}>
      <View style={styles.side}>{canGoBack && <BackButton />}</View>
      {title ? (
        <AppText
          role="heading"
          variant="label"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  largeTitle: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.l,
    paddingBottom: spacing.s,
  },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.s,
  },
  side: { width: sizes.touchTarget },
  title: { flex: 1, fontSize: 18, lineHeight: 23 },
});
