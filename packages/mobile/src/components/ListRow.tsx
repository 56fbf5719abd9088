// A row with a title and optional icon, second line, value and chevron.

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing, useTheme, type ThemeColors, type Tone } from '../theme';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';
import { SplitRow } from './SplitRow';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> & {
  title: string;
  subtitle?: string | null;
  value?: string | null;
  /** Left out when text is large, to leave the width to the text. */
  icon?: LucideIcon;
  /** Puts the icon on a disc of this tone; without it the icon is plain. */
  iconTone?: Tone;
  titleColor?: keyof ThemeColors;
  hasChevron?: boolean;
  /** A mark that belongs to the row, such as a radio button. */
  indicator?: ReactNode;
  /** A control of its own beside the row. */
  action?: ReactNode;
  onPress?: () => unknown;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon: Icon,
  iconTone,
  titleColor = 'text',
  hasChevron = false,
  indicator,
  action,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const plainIconColor =
    titleColor === 'text' ? colors.secondaryText : colors[titleColor];
  const sentence = [title, subtitle, value].filter(Boolean).join(', ');

  const content = (
    <>
      {Icon &&
        !isLargeText &&
        (iconTone ? (
          <IconCircle icon={Icon} tone={iconTone} />
        ) : (
          <Icon size={21} color={plainIconColor} />
        ))}
      <View style={styles.text}>
        <SplitRow
          value={
            value ? (
              <AppText variant="caption" color="secondaryText">
                {value}
              </AppText>
            ) : null
          }
        >
          <AppText
            variant="label"
            color={titleColor}
            style={!iconTone && styles.plainTitle}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondaryText">
              {subtitle}
            </AppText>
          ) : null}
        </SplitRow>
      </View>
      {indicator}
      {hasChevron && <ChevronRight size={18} color={colors.secondaryText} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={sentence}
          onPress={onPress}
          style={styles.content}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View
          accessible
          aria-label={sentence}
          style={styles.content}
          {...accessibilityProps}
        >
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  content: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.s,
  },
  text: { flex: 1 },
  plainTitle: { fontWeight: '500' },
});
