// The headline and explanation of one step of signing in.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../AppText';

type StepHeadingProps = {
  title: string;
  message: ReactNode;
};

export function StepHeading({ title, message }: StepHeadingProps) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.s, paddingBottom: spacing.s },
});
