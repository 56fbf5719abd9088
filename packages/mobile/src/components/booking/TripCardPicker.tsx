// The card that pays for this trip, and the sheet for choosing another.

import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCardExpiry, formatCardName } from '../../helpers/cards';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { PaymentMethod } from '../../services/types';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { DialogSheet } from '../DialogSheet';
import { LinkButton } from '../LinkButton';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { RadioRow } from '../RadioRow';

type TripCardPickerProps = {
  cards: PaymentMethod[];
  selectedCard: PaymentMethod | undefined;
  isOpen: boolean;
  /** Hides "Change" while a payment is under way. */
  isLocked: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onSelect: (cardId: string) => void;
};

export function TripCardPicker({
  cards,
  selectedCard,
  isOpen,
  isLocked,
  onOpenChange,
  onSelect,
}: TripCardPickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  function describeCard(card: PaymentMethod) {
    return {
      icon: CreditCard,
      iconTone: 'accent',
      title: formatCardName(card.brand, card.last4),
      subtitle: t('payment.cardExpiry', {
        expiry: formatCardExpiry(card.expiryMonth, card.expiryYear),
      }),
    } as const;
  }

  function handleSelect(cardId: string) {
    onSelect(cardId);
    onOpenChange(false);
  }

  function handleAddCard() {
    onOpenChange(false);
    navigation.navigate('AddCard');
  }

  if (!selectedCard) {
    return (
      <ListGroup>
        <ListRow
          icon={CreditCard}
          iconTone="neutral"
          title={t('payment.noCardTitle')}
          subtitle={t('payment.noCard')}
        />
      </ListGroup>
    );
  }

  const changeButton = !isLocked && (
    <LinkButton
      label={t('payment.change')}
      accessibleName={t('payment.changeCard')}
      onPress={() => onOpenChange(true)}
    />
  );
  return (
    <>
      <ListGroup>
        <View style={styles.selectedCard}>
          <ListRow
            {...describeCard(selectedCard)}
            action={!isLargeText && changeButton}
          />
          {isLargeText && changeButton}
        </View>
      </ListGroup>
      <DialogSheet
        isVisible={isOpen}
        title={t('payment.chooseCard')}
        onClose={() => onOpenChange(false)}
      >
        <ListGroup>
          {cards.map(card => (
            <RadioRow
              key={card.id}
              {...describeCard(card)}
              isSelected={card.id === selectedCard.id}
              onPress={() => handleSelect(card.id)}
            />
          ))}
        </ListGroup>
        <Button
          variant="secondary"
          icon={Plus}
          label={t('payment.addCard')}
          onPress={handleAddCard}
        />
      </DialogSheet>
    </>
  );
}

const styles = StyleSheet.create({
  selectedCard: { paddingVertical: spacing.xs },
});
