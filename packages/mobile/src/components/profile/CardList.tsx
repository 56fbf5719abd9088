// The rider's cards, of which the selected one is the default.

import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCardExpiry, formatCardName } from '../../helpers/cards';
import { useSetDefaultCard } from '../../hooks/profile/usePaymentMethodChanges';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { PaymentMethod } from '../../services/types';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { ErrorNotice } from '../ErrorNotice';
import { LinkButton } from '../LinkButton';
import { RadioRow } from '../RadioRow';
import { DeleteButton } from './DeleteButton';
import { Footnote } from './Footnote';

type CardListProps = {
  cards: PaymentMethod[];
  onRemove: (card: PaymentMethod) => void;
};

export function CardList({ cards, onRemove }: CardListProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const setDefault = useSetDefaultCard();

  function renderCard(card: PaymentMethod) {
    const isDefault = setDefault.isPending
      ? card.id === setDefault.variables
      : card.isDefault;
    const name = formatCardName(card.brand, card.last4);
    const removeLabel = t('profile.paymentMethods.removeCard', { card: name });
    const expiry = t('payment.cardExpiry', {
      expiry: formatCardExpiry(card.expiryMonth, card.expiryYear),
    });

    return (
      <Card key={card.id} isSelected={isDefault} style={styles.card}>
        <RadioRow
          icon={CreditCard}
          iconTone="accent"
          title={name}
          subtitle={
            isDefault
              ? `${t('profile.paymentMethods.default')} · ${expiry}`
              : expiry
          }
          isSelected={isDefault}
          onPress={() => setDefault.mutate(card.id)}
          action={
            !isLargeText && (
              <DeleteButton
                label={removeLabel}
                onPress={() => onRemove(card)}
              />
            )
          }
        />
        {isLargeText && (
          <LinkButton
            label={t('profile.paymentMethods.removeLink')}
            accessibleName={removeLabel}
            color="error"
            onPress={() => onRemove(card)}
          />
        )}
      </Card>
    );
  }

  return (
    <>
      <ErrorNotice error={setDefault.error} />
      <View role="radiogroup" style={styles.cards}>
        {cards.map(renderCard)}
      </View>
      <Footnote text={t('profile.paymentMethods.note')} />
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.m },
  card: { paddingVertical: spacing.xs },
});
