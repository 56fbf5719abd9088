// Headed paragraphs of a legal page.

import { StyleSheet, View } from 'react-native';

import type { LegalTexts } from '../../services/types';
import { spacing } from '../../theme';
import { AppText } from '../AppText';

type LegalSectionsProps = {
  sections: LegalTexts['terms'];
};

export function LegalSections({ sections }: LegalSectionsProps) {
  return sections.map(({ heading, text }, index) => (
    <View key={index} style={styles.section}>
      <AppText role="heading" variant="label">
        {heading}
      </AppText>
      <AppText selectable color="secondaryText" style={styles.text}>
        {text}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingBottom: spacing.xs },
  text: { fontWeight: '400', lineHeight: 22 },
});
