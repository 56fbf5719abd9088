// One choice of several.

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useTheme } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

type RadioRowProps = ListRowProps & {
  isSelected: boolean;
};

export function RadioRow({ isSelected, ...props }: RadioRowProps) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      indicator={<RadioIcon isSelected={isSelected} />}
      {...props}
    />
  );
}

export function RadioIcon({ isSelected }: Pick<RadioRowProps, 'isSelected'>) {
  const { colors } = useTheme();
  return isSelected ? (
    <CircleCheck size={22} color={colors.accent} />
  ) : (
    <Circle size={22} color={colors.control} />
  );
}
