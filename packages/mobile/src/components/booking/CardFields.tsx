// The fields of the card form, with the keyboard and autofill hint of each.

import { useFormikContext } from 'formik';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';

import {
  detectCardType,
  extractDigits,
  formatCardNumber,
  formatExpiry,
  MAX_HOLDER_NAME_LENGTH,
  type CardFormValues,
} from '../../helpers/booking/cardForm';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { FormField } from '../FormField';

const MAX_CVC_LENGTH = 4;

export function CardFields() {
  const { t } = useTranslation();
  const { values, submitForm } = useFormikContext<CardFormValues>();
  const isLargeText = useIsLargeText();
  const expiryInput = useRef<TextInput>(null);
  const cvcInput = useRef<TextInput>(null);
  const holderNameInput = useRef<TextInput>(null);
  const brand = detectCardType(values.cardNumber)?.niceType;

  return (
    <>
      <FormField
        name="cardNumber"
        label={t('payment.card.number')}
        icon={isLargeText ? undefined : CreditCard}
        hint={brand}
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

const styles = StyleSheet.create({
  pair: { gap: spacing.l },
  row: { flexDirection: 'row', gap: spacing.m },
  column: { flex: 1 },
});
