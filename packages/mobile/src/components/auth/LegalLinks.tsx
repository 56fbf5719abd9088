// Small links to the terms, the privacy notice and the imprint.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { LinkButton } from '../LinkButton';

const PAGES = ['terms', 'privacy', 'imprint'] as const;

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {PAGES.map(page => (
        <LinkButton
          key={page}
          label={t(`auth.legalLinks.${page}`)}
          variant="caption"
          color="secondaryText"
          onPress={() => navigation.navigate('Legal', { page })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.l,
  },
});
