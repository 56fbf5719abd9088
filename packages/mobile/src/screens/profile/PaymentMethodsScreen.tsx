// Lists the rider's cards, to choose the default and to add or remove one.

import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { CardList } from '../../components/profile/CardList';
import { RemoveCardSheet } from '../../components/profile/RemoveCardSheet';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { usePaymentMethods } from '../../hooks/usePaymentMethods';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ScreenProps } from '../../navigation/types';
import type { PaymentMethod } from '../../services/types';

export function PaymentMethodsScreen({
  navigation,
}: ScreenProps<'PaymentMethods'>) {
  const { t } = useTranslation();
  const cardsQuery = usePaymentMethods();
  const refreshControl = useRefreshControl(cardsQuery.refetch);
  const [cardToRemove, setCardToRemove] = useState<PaymentMethod | null>(null);

  return (
    <Screen
      title={t('profile.paymentMethods.title')}
      refreshControl={refreshControl}
      footer={
        cardsQuery.data && (
          <Button
            icon={Plus}
            label={t('payment.addCard')}
            onPress={() => navigation.navigate('AddCard')}
          />
        )
      }
    >
      <QueryContent query={cardsQuery} skeletonShape="cards">
        {cards =>
          cards.length > 0 ? (
            <CardList cards={cards} onRemove={setCardToRemove} />
          ) : (
            <EmptyState
              icon={CreditCard}
              title={t('profile.paymentMethods.emptyTitle')}
              message={t('profile.paymentMethods.emptyMessage')}
            />
          )
        }
      </QueryContent>
      {cardToRemove && (
        <RemoveCardSheet
          card={cardToRemove}
          onClose={() => setCardToRemove(null)}
        />
      )}
    </Screen>
  );
}
