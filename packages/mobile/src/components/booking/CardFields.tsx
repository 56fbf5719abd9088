// The fields of the card form, with the keyboard and autofill hint of each.

import { useFormikContext } from 'formik';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';

import {
  detectCardType,
  formatCardNumber,
  formatExpiry,
  MAX_HOLDER_NAME_LENGTH,
  type CardFormValues,
} from '../../helpers/booking/cardForm';
import { extractDigits } from '../../helpers/validation';
import { useInvalidFieldFocus } from '../../hooks/useInvalidFieldFocus';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { FormField } from '../FormField';

const MAX_CVC_LENGTH = 4;

export function CardFields() {
  const { t } = useTranslation();
  const { values, submitForm } = useFormikContext<CardFormValues>();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const numberInput = useRef<TextInput>(null);
  const expiryInput = useRef<TextInput>(null);
  const cvcInput = useRef<TextInput>(null);
  const holderNameInput = useRef<TextInput>(null);

  useInvalidFieldFocus({
    cardNumber: numberInput,
    expiry: expiryInput,
    cvc: cvcInput,
    holderName: holderNameInput,
  });

  return (
    <>
      <FormField
        ref={numberInput}
        name="cardNumber"
        label={t('payment.card.number')}
        accessory={!isNarrow && <CardBrand cardNumber={values.cardNumber} />}
        formatText={formatCardNumber}
        inputMode="numeric"
        autoComplete="cc-number"
        autoFocus
        // All of the digits must fit the field.
        maxFontSizeMultiplier={1.3}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => expiryInput.current?.focus()}
      />
      <View style={[styles.pair, !isLargeText && styles.row]}>
        <View style={!isLargeText && styles.column}>
          <FormField
            ref={expiryInput}
            name="expiry"
            label={t('payment.card.expiry')}
            placeholder={t('payment.card.expiryPlaceholder')}
            formatText={formatExpiry}
            inputMode="numeric"
            autoComplete="cc-exp"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => cvcInput.current?.focus()}
          />
        </View>
        <View style={!isLargeText && styles.column}>
          <FormField
            ref={cvcInput}
            name="cvc"
            label={t('payment.card.cvc')}
            placeholder={t('payment.card.cvcPlaceholder')}
            formatText={text => extractDigits(text).slice(0, MAX_CVC_LENGTH)}
            inputMode="numeric"
            autoComplete="cc-csc"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => holderNameInput.current?.focus()}
          />
        </View>
      </View>
      <FormField
        ref={holderNameInput}
        name="holderName"
        label={t('payment.card.holderName')}
        maxLength={MAX_HOLDER_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        // Android has no hint for a cardholder's name.
        autoComplete={Platform.OS === 'android' ? 'name' : 'cc-name'}
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </>
  );
}

type CardBrandProps = {
  cardNumber: string;
};

function CardBrand({ cardNumber }: CardBrandProps) {
  const { colors } = useTheme();
  const brand = detectCardType(cardNumber)?.niceType;
  return (
    <View style={styles.brand}>
      {brand ? (
        <AppText
          variant="captionStrong"
          color="accent"
          align="right"
          maxFontSizeMultiplier={1}
        >
          {brand}
        </AppText>
      ) : (
        <CreditCard size={20} color={colors.secondaryText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { maxWidth: 84, paddingRight: spacing.s },
  pair: { gap: spacing.l },
  row: { flexDirection: 'row', gap: spacing.m },
  column: { flex: 1 },
});
