// A short explanation below a group of settings.

import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../AppText';

type FootnoteProps = {
  text: string;
};

export function Footnote({ text }: FootnoteProps) {
  return (
    <AppText variant="caption" color="secondaryText" style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: -spacing.s, paddingHorizontal: spacing.xs },
});
