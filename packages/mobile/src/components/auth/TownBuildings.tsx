// The gabled houses and the clock tower of the town scene.

import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

export const GROUND_Y = 266;

const WINDOW = { width: 9, height: 12, columnStep: 19, rowStep: 24 };

/** Back to front; `height` is that of the walls. */
const HOUSES = [
  { x: -186, width: 60, height: 84, shade: 'farBuilding' },
  { x: -70, width: 62, height: 96, shade: 'farBuilding' },
  { x: 138, width: 68, height: 100, shade: 'farBuilding' },
  { x: 318, width: 58, height: 92, shade: 'farBuilding' },
  { x: 456, width: 64, height: 80, shade: 'farBuilding' },
  { x: -128, width: 54, height: 118, shade: 'building' },
  { x: 22, width: 58, height: 112, shade: 'building' },
  { x: 258, width: 56, height: 118, shade: 'building' },
  { x: 398, width: 54, height: 108, shade: 'building' },
  { x: 84, width: 50, height: 142, shade: 'nearBuilding' },
] as const;

type HouseProps = (typeof HOUSES)[number];

function House({ x, width, height, shade }: HouseProps) {
  const { scenery } = useTheme();
  const eavesY = GROUND_Y - height;
  const firstColumnX = x + (width - WINDOW.columnStep - WINDOW.width) / 2;
  const rowCount = Math.floor((height - 20) / WINDOW.rowStep);

  return (
    <G>
      <Path
        d={`M${x} ${GROUND_Y}V${eavesY}l${width / 2} -24l${width / 2} 24V${GROUND_Y}z`}
        fill={scenery[shade]}
      />
      {Array.from({ length: rowCount * 2 }, (_, index) => (
        <Rect
          key={index}
          x={firstColumnX + (index % 2) * WINDOW.columnStep}
          y={eavesY + 10 + Math.floor(index / 2) * WINDOW.rowStep}
          width={WINDOW.width}
          height={WINDOW.height}
          rx={2}
          fill={scenery.window}
          // Some rooms are unlit, in a pattern that differs between houses.
          opacity={(index + height) % 3 === 0 ? 0.3 : 1}
        />
      ))}
    </G>
  );
}

export function TownBuildings() {
  const { scenery } = useTheme();
  return (
    <G>
      {HOUSES.map(house => (
        <House key={house.x} {...house} />
      ))}
      <Path
        d={`M212 ${GROUND_Y}V104h-3l22-70 22 70h-3V${GROUND_Y}z`}
        fill={scenery.nearBuilding}
      />
      <Circle cx={231} cy={126} r={11} fill={scenery.window} />
      <Path
        d="M231 119v7h-5"
        fill="none"
        stroke={scenery.nearBuilding}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M226 176v-15a5 5 0 0 1 10 0v15z" fill={scenery.window} />
    </G>
  );
}
