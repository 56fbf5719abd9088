// The shuttle, seen from the side.

import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { vehicleColors } from '../../theme';

const VIEW_WIDTH = 150;
const VIEW_HEIGHT = 76;

/** The drawing alone, 150 × 76 units, for use inside another `Svg`. */
export function ShuttleShape() {
  return (
    <G>
      <Ellipse cx={74} cy={71} rx={70} ry={4} fill={vehicleColors.shadow} />
      <Path
        d="M13 2h83c7 0 11 2.5 15 7l19 21 9 3.5c6 2.3 9 6 9 12V55a6 6 0 0 1-6 6H8a6 6 0 0 1-6-6V13A11 11 0 0 1 13 2z"
        fill={vehicleColors.body}
      />
      <Path
        d="M2 47h146v8a6 6 0 0 1-6 6H8a6 6 0 0 1-6-6z"
        fill={vehicleColors.skirt}
      />
      <Rect
        x={11}
        y={11}
        width={28}
        height={20}
        rx={4}
        fill={vehicleColors.window}
      />
      <Rect
        x={44}
        y={11}
        width={33}
        height={20}
        rx={4}
        fill={vehicleColors.window}
      />
      <Path
        d="M86 11h9c4 0 6.5 1.3 9 4l12 13.5c.9 1 .3 2.5-1.2 2.5H86a4 4 0 0 1-4-4V15a4 4 0 0 1 4-4z"
        fill={vehicleColors.window}
      />
      <Circle
        cx={60.5}
        cy={39}
        r={3.4}
        fill="none"
        stroke={vehicleColors.window}
        strokeWidth={2.2}
      />
      <Rect
        x={138}
        y={38}
        width={10}
        height={5.5}
        rx={2.7}
        fill={vehicleColors.headlight}
      />
      {[32, 116].map(wheelX => (
        <G key={wheelX}>
          <Circle cx={wheelX} cy={60} r={12} fill={vehicleColors.tyre} />
          <Circle cx={wheelX} cy={60} r={5.5} fill={vehicleColors.hub} />
        </G>
      ))}
    </G>
  );
}

type ShuttleProps = {
  width: number;
};

export function Shuttle({ width }: ShuttleProps) {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <ShuttleShape />
    </Svg>
  );
}
