// A short status in a tinted pill.

import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';

type BadgeProps = {
  label: string;
  tone: Tone;
};

export function Badge({ label, tone }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.m,
  },
});
