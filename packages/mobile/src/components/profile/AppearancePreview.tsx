// A miniature of the Home screen in the light theme, the dark theme or both.

import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { Appearance } from '../../stores/settingsStore';
import { radius, useTheme } from '../../theme';
import { darkTheme, lightTheme, type Theme } from '../../theme/theme';

const WIDTH = 72;
const HEIGHT = 132;

type MiniatureProps = {
  theme: Theme;
};

function Miniature({ theme: { colors, scenery } }: MiniatureProps) {
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Rect width={WIDTH} height={HEIGHT} fill={colors.secondaryBackground} />
      <Path d="M44 0h28v28L50 24zM0 58l14 3-3 24H0z" fill={scenery.hill} />
      <Path
        d="M0 22l72 16M0 52l72 14M26 0l-8 90M58 34l-6 56"
        stroke={colors.border}
        strokeWidth={3}
      />
      <Path
        d="M21 56l3-28 33 7"
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Circle cx={21} cy={56} r={4} fill={colors.accent} />
      <Circle cx={57} cy={35} r={4} fill={colors.pin} />
      <Rect y={78} width={WIDTH} height={64} rx={8} fill={colors.background} />
      <Rect x={8} y={88} width={34} height={5} rx={2.5} fill={colors.text} />
      <Rect x={8} y={98} width={50} height={4} rx={2} fill={colors.handle} />
      <Rect x={8} y={110} width={56} height={13} rx={4} fill={colors.button} />
    </Svg>
  );
}

type AppearancePreviewProps = {
  appearance: Appearance;
};

export function AppearancePreview({ appearance }: AppearancePreviewProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { borderColor: colors.handle }]}>
      <Miniature theme={appearance === 'light' ? lightTheme : darkTheme} />
      {appearance === 'system' && (
        <View style={styles.leftHalf}>
          <View style={styles.fullWidth}>
            <Miniature theme={lightTheme} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.s, overflow: 'hidden' },
  leftHalf: { position: 'absolute', width: WIDTH / 2, overflow: 'hidden' },
  fullWidth: { width: WIDTH },
});
