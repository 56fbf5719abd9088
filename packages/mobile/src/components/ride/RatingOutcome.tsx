// Takes the place of the form for a ride that is rated, or no longer can be.

import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RatingInput } from '../../services/types';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { Stars } from '../Stars';

const ILLUSTRATIONS = {
  sent: { icon: Star, tone: 'success' },
  queued: { icon: CloudUpload, tone: 'accent' },
  closed: { icon: CalendarX, tone: 'neutral' },
} as const;

type RatingOutcomeProps = {
  kind: keyof typeof ILLUSTRATIONS;
  rating?: RatingInput;
};

export function RatingOutcome({ kind, rating }: RatingOutcomeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      title={t('rating.title')}
      footer={
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      <EmptyState
        {...ILLUSTRATIONS[kind]}
        title={t(`rating.${kind}.title`)}
        message={t(`rating.${kind}.message`)}
      >
        {rating && (
          <Card
            accessible
            aria-label={[
              t('rating.stars', { count: rating.stars }),
              rating.comment,
            ]
              .filter(Boolean)
              .join(', ')}
            style={styles.card}
          >
            <Stars stars={rating.stars} size={28} />
            {rating.comment ? (
              <AppText align="center">{rating.comment}</AppText>
            ) : null}
          </Card>
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.s, paddingVertical: spacing.l },
});
