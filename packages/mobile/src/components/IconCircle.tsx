// An icon on a tinted disc, which leads a row.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radius, tones, useTheme, type Tone } from '../theme';

type IconCircleProps = {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
};

export function IconCircle({
  icon: Icon,
  tone = 'neutral',
  size = 38,
}: IconCircleProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon
        size={size / 2}
        color={tone === 'neutral' ? colors.text : colors[foreground]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
