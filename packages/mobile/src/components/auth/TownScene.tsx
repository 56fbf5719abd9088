// The town with the shuttle, by day or, in the dark theme, by night.

import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme, vehicleColors } from '../../theme';
import { ShuttleShape } from '../illustrations/Shuttle';
import { GROUND_Y, TownBuildings } from './TownBuildings';

const VIEW_WIDTH = 390;
const VIEW_HEIGHT = 300;
/** The scenery continues this far to each side, for containers that are wider. */
const SIDE_EXTENT = 600;

const STARS = [
  [-120, 60],
  [-50, 30],
  [24, 34],
  [70, 72],
  [112, 22],
  [168, 58],
  [196, 14],
  [268, 24],
  [362, 28],
  [372, 104],
  [450, 50],
  [520, 84],
];
const TREE_POSITIONS = [-96, 12, 374, 492];

function DaySky() {
  const { scenery } = useTheme();
  return (
    <G fill={scenery.cloud}>
      <Circle cx={312} cy={72} r={32} fill={scenery.sun} />
      <Path d="M38 66a10 10 0 0 1 3-19.6 17 17 0 0 1 32-3.4A12 12 0 0 1 80 66z" />
      <Path d="M322 108a8 8 0 0 1 2-15.6 13 13 0 0 1 25-2.6A9.4 9.4 0 0 1 355 108z" />
    </G>
  );
}

function NightSky() {
  const { scenery } = useTheme();
  return (
    <G fill={scenery.sun}>
      <Path d="M308 44a28 28 0 1 0 31 37 24 24 0 0 1-31-37z" />
      {STARS.map(([x, y], index) => (
        <Circle key={x} cx={x} cy={y} r={index % 2 ? 1.2 : 1.8} opacity={0.7} />
      ))}
    </G>
  );
}

/** Fills its parent, whose background is the sky. */
export function TownScene() {
  const { colors, colorScheme, scenery } = useTheme();
  const isNight = colorScheme === 'dark';

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      preserveAspectRatio="xMidYMax meet"
      style={StyleSheet.absoluteFill}
    >
      {isNight ? <NightSky /> : <DaySky />}
      <Path
        d="M-600 270v-60q150-70 300-20t300-12q90-34 190-4t200-16q150-40 300 20t300 10v82z"
        fill={scenery.hill}
      />
      <TownBuildings />
      {TREE_POSITIONS.map(x => (
        <G key={x} fill={scenery.tree}>
          <Ellipse cx={x} cy={GROUND_Y - 30} rx={15} ry={20} />
          <Rect x={x - 2} y={GROUND_Y - 14} width={4} height={14} />
        </G>
      ))}
      <Rect
        x={-SIDE_EXTENT}
        y={GROUND_Y}
        width={VIEW_WIDTH + 2 * SIDE_EXTENT}
        height={VIEW_HEIGHT - GROUND_Y}
        fill={scenery.road}
      />
      <Path
        d={`M${-SIDE_EXTENT} 286H${VIEW_WIDTH + SIDE_EXTENT}`}
        stroke={scenery.roadMarking}
        strokeWidth={3}
        strokeDasharray="18 16"
        strokeLinecap="round"
      />
      <G transform="translate(303 222)">
        <Ellipse
          cx={15}
          cy={GROUND_Y - 218}
          rx={9}
          ry={2.5}
          fill={vehicleColors.shadow}
        />
        <Path
          d="M15 42C8 34 0 26 0 16a15 15 0 0 1 30 0c0 10-8 18-15 26z"
          fill={colors.pin}
          stroke={colors.mapOutline}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={15} cy={16} r={5.5} fill={colors.mapOutline} />
      </G>
      {isNight && (
        <Path
          d="M248 249l128 41H284l-36-36z"
          fill={vehicleColors.headlight}
          opacity={0.14}
        />
      )}
      <G transform="translate(88 207) scale(1.1)">
        <ShuttleShape />
      </G>
    </Svg>
  );
}
