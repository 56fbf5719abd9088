// A short legal page: an illustration above a card of facts.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { LegalTexts } from '../../services/types';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { SpotIllustration } from '../illustrations/SpotIllustration';
import { LegalSections } from './LegalSections';

type FactCardProps = {
  icon: LucideIcon;
  sections: LegalTexts['terms'];
};

export function FactCard({ icon, sections }: FactCardProps) {
  return (
    <>
      <View style={styles.illustration}>
        <SpotIllustration icon={icon} width={200} />
      </View>
      <Card style={styles.card}>
        <LegalSections sections={sections} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingVertical: spacing.s },
  card: { gap: spacing.m, paddingTop: spacing.l },
});
