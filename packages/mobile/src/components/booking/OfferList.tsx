// The offers to choose from.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Offer } from '../../services/types';
import { OfferCard } from './OfferCard';

type OfferListProps = {
  offers: Offer[];
  selectedId: string;
  destinationName: string;
  /** Dims the offers while newer ones are on their way. */
  isUpdating: boolean;
  onSelect: (offerId: string) => void;
};

export function OfferList({
  offers,
  selectedId,
  destinationName,
  isUpdating,
  onSelect,
}: OfferListProps) {
  const { t } = useTranslation();
  useAnnouncement(
    isUpdating ? null : t('booking.offers.count', { count: offers.length })
  );

  return (
    <View
      role="radiogroup"
      aria-busy={isUpdating}
      style={[styles.list, isUpdating && styles.outdated]}
    >
      {offers.map(offer => (
        <OfferCard
          key={offer.id}
          offer={offer}
          destinationName={destinationName}
          isSelected={offer.id === selectedId}
          onSelect={() => onSelect(offer.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  outdated: { opacity: 0.45, pointerEvents: 'none' },
});
