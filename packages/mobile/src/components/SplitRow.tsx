// Content with a short value at its right, or below it when text is large.

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme';

type SplitRowProps = {
  children: ReactNode;
  value: ReactNode;
  align?: ViewStyle['alignItems'];
};

export function SplitRow({ children, value, align = 'center' }: SplitRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View
      style={isLargeText ? styles.column : [styles.row, { alignItems: align }]}
    >
      <View style={isLargeText ? styles.stackedContent : styles.content}>
        {children}
      </View>
      {value}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.m },
  content: { flex: 1 },
  column: { alignItems: 'flex-start', gap: spacing.xs },
  stackedContent: { alignSelf: 'stretch' },
});
