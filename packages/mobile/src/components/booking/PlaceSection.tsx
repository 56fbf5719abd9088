// A group of rows in address search.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { SectionTitle } from '../SectionTitle';

type PlaceSectionProps = {
  title?: string;
  children: ReactNode;
};

export function PlaceSection({ title, children }: PlaceSectionProps) {
  return (
    <View style={styles.section}>
      {title ? <SectionTitle title={title} /> : null}
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingTop: spacing.l },
});
