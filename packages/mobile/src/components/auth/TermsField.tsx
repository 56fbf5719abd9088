// The links to the terms and the privacy notice, and the checkbox to accept them.

import { useField } from 'formik';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook, sizes, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { LegalPageRow } from '../LegalPageRow';
import { ListGroup } from '../ListGroup';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';

export function TermsField() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [{ value: isChecked }, { touched, error }, { setValue }] =
    useField<boolean>('hasAcceptedTerms');
  const visibleError = touched ? error : undefined;

  return (
    <View style={styles.field}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={t('auth.terms.label')}
        onPress={() => void setValue(!isChecked)}
        style={styles.row}
      >
        <View
          style={[
            styles.box,
            isChecked && styles.checked,
            visibleError !== undefined && styles.invalid,
          ]}
        >
          {isChecked && (
            <Check size={16} strokeWidth={3} color={colors.onButton} />
          )}
        </View>
        <AppText style={styles.label}>{t('auth.terms.label')}</AppText>
      </Touchable>
      {visibleError ? <Notice tone="error" message={visibleError} /> : null}
      <ListGroup>
        <LegalPageRow page="terms" />
        <LegalPageRow page="privacy" />
      </ListGroup>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: spacing.m },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.m,
    paddingTop: spacing.xs,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.control,
    borderRadius: 7,
  },
  checked: { borderColor: colors.button, backgroundColor: colors.button },
  invalid: { borderColor: colors.error },
  label: { flex: 1 },
}));
