// A small street scene with the shuttle, or with a road sign that bears an icon.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { tones, useTheme, type Tone } from '../../theme';
import { ShuttleShape } from './Shuttle';

const VIEW_WIDTH = 230;
const VIEW_HEIGHT = 140;
const SIGN = { x: 115, y: 58, radius: 33, iconSize: 34 };
const WINDOWS = [
  [41, 84],
  [55, 84],
  [41, 100],
  [55, 100],
  [166, 74],
  [180, 74],
  [166, 90],
  [180, 90],
  [166, 106],
  [180, 106],
];

type SpotIllustrationProps = {
  icon?: LucideIcon;
  tone?: Tone;
  width: number;
};

export function SpotIllustration({
  icon: Icon,
  tone = 'accent',
  width,
}: SpotIllustrationProps) {
  const { colors, scenery } = useTheme();
  const scale = width / VIEW_WIDTH;
  const signColor = colors[tones[tone].foreground];

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={VIEW_HEIGHT * scale}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Path d="M12 130v-22a103 103 0 0 1 206 0v22z" fill={scenery.sky} />
        <Circle cx={170} cy={34} r={12} fill={scenery.sun} />
        <Path
          d="M48 50a6 6 0 0 1 2-11.6 10 10 0 0 1 19-2A7 7 0 0 1 72 50z"
          fill={scenery.cloud}
        />
        <Path
          d="M12 130v-20c30-22 56-8 100-4s72-24 106-4v28z"
          fill={scenery.hill}
        />
        <Path d="M33 130V78l18.5-15L70 78v52z" fill={scenery.building} />
        <Path d="M158 130V68l18.5-16L195 68v62z" fill={scenery.nearBuilding} />
        {WINDOWS.map(([x, y]) => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={7}
            height={9}
            rx={1.5}
            fill={scenery.window}
          />
        ))}
        <Circle cx={206} cy={116} r={13} fill={scenery.tree} />
        <Circle cx={24} cy={121} r={10} fill={scenery.tree} />
        <Rect
          x={0}
          y={126}
          width={VIEW_WIDTH}
          height={10}
          rx={5}
          fill={scenery.road}
        />
        {Icon ? (
          <G>
            <Rect
              x={SIGN.x - 2.5}
              y={SIGN.y}
              width={5}
              height={126 - SIGN.y}
              fill={colors.control}
            />
            <Circle
              cx={SIGN.x}
              cy={SIGN.y}
              r={SIGN.radius}
              fill={colors.card}
              stroke={signColor}
              strokeWidth={4}
            />
          </G>
        ) : (
          <G transform="translate(55 75) scale(0.8)">
            <ShuttleShape />
          </G>
        )}
      </Svg>
      {Icon && (
        <View style={[styles.sign, { height: SIGN.y * 2 * scale }]}>
          <Icon size={SIGN.iconSize * scale} color={signColor} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
