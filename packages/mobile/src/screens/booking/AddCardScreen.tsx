// Add card: saves a card, which then also pays for a booking that is under way.

import { FormikProvider, useFormik } from 'formik';
import type { TFunction } from 'i18next';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { CardFields } from '../../components/booking/CardFields';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { getDeclineMessage } from '../../helpers/booking/bookingErrors';
import {
  createCardSchema,
  toCardInput,
  type CardFormValues,
} from '../../helpers/booking/cardForm';
import { getErrorMessage } from '../../helpers/errorMessages';
import { createValidator } from '../../helpers/validation';
import { useAddCard } from '../../hooks/booking/useAddCard';
import { useAppStore } from '../../hooks/useAppContext';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/errors';

export function AddCardScreen({ navigation }: ScreenProps<'AddCard'>) {
  const { t } = useTranslation();
  const getServerTime = useAppStore('connection', state => state.getServerTime);
  const updateDraft = useAppStore('tripDraft', state => state.updateDraft);
  const { mutateAsync: addCard, data: savedCard, error } = useAddCard();
  const form = useFormik<CardFormValues>({
    initialValues: { cardNumber: '', expiry: '', cvc: '', holderName: '' },
    validate: values =>
      createValidator(createCardSchema(t, values.cardNumber, getServerTime()))(
        values
      ),
    // A failure is shown from the mutation's `error`.
    onSubmit: values => addCard(toCardInput(values)).catch(() => undefined),
  });

  useEffect(() => {
    if (!savedCard) {
      return;
    }
    const { routes } = navigation.getState();
    if (routes.some(route => route.name === 'PaymentConfirm')) {
      updateDraft({ paymentMethodId: savedCard.id });
    }
    navigation.goBack();
  }, [navigation, savedCard, updateDraft]);

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('payment.addCard')}
        footer={
          <>
            {error && <Notice tone="error" {...describeFailure(error, t)} />}
            <Button
              label={t('payment.card.save')}
              isLoading={form.isSubmitting}
              onPress={form.submitForm}
            />
          </>
        }
      >
        <CardFields />
        <Notice
          tone="neutral"
          icon={ShieldCheck}
          message={t('payment.card.privacy')}
        />
        <DiscardGuard hasUnsavedChanges={form.dirty && !savedCard} />
      </Screen>
    </FormikProvider>
  );
}

function describeFailure(error: Error, t: TFunction) {
  if (hasErrorCode(error, 'declined')) {
    return {
      title: t('payment.declined.title'),
      message: getDeclineMessage(error, t),
    };
  }
  return {
    message: hasErrorCode(error, 'payment_method_limit_reached')
      ? t('payment.card.limitReached')
      : getErrorMessage(error, t),
  };
}
