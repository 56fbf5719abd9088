// The red destination pin, whose tip is the middle of its bottom edge.

import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme';

export const PIN_SIZE = { width: 30, height: 38 };

export function Pin() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden {...PIN_SIZE} viewBox="0 0 30 38">
      <Path
        d="M15 36.5C9 29.5 2.5 22.5 2.5 14a12.5 12.5 0 0 1 25 0c0 8.5-6.5 15.5-12.5 22.5z"
        fill={colors.pin}
        stroke={colors.mapOutline}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={15} cy={14} r={4.5} fill={colors.mapOutline} />
    </Svg>
  );
}
