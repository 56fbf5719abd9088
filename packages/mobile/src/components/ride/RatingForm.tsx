// The form of a rating: stars, tags and a comment.

import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  createRatingSchema,
  normalizeComment,
  type RatingValues,
} from '../../helpers/ride/ratingSchema';
import { createValidator } from '../../helpers/validation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { RatingInput, Ride } from '../../services/types';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DiscardGuard } from '../DiscardGuard';
import { Shuttle } from '../illustrations/Shuttle';
import { Screen } from '../Screen';
import { SectionTitle } from '../SectionTitle';
import { CommentField } from './CommentField';
import { StarInput } from './StarInput';
import { TagChips } from './TagChips';

const EMPTY_RATING: RatingValues = { stars: 0, tags: [], comment: '' };

type RatingFormProps = {
  ride: Ride;
  isSubmitted: boolean;
  onSubmit: (rating: RatingInput) => void;
};

export function RatingForm({ ride, isSubmitted, onSubmit }: RatingFormProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const isLargeText = useIsLargeText();
  const { values, errors, submitCount, setFieldValue, submitForm } = useFormik({
    initialValues: EMPTY_RATING,
    validate: createValidator<RatingValues>(createRatingSchema(t)),
    onSubmit: async ({ stars, tags, comment }) =>
      onSubmit({ stars, tags, comment: normalizeComment(comment) || null }),
  });
  const starsError = submitCount > 0 ? errors.stars : undefined;
  useAnnouncement(starsError);
  // With large text, the stars are out of sight when the button is pressed.
  const starsAlert = starsError ? (
    <AppText role="alert" variant="caption" color="error" align="center">
      {starsError}
    </AppText>
  ) : null;

  return (
    <Screen
      title={t('rating.title')}
      footer={
        <>
          {isLargeText && starsAlert}
          <Button
            label={t('rating.submit')}
            isLoading={isSubmitted}
            onPress={submitForm}
          />
        </>
      }
    >
      <View style={styles.intro}>
        {!isLargeText && <Shuttle width={124} />}
        <AppText
          role="heading"
          variant="headline"
          align="center"
          style={styles.question}
        >
          {t('rating.question')}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t('rating.trip', {
            time: formatDayAndTime(ride.boardedAt ?? ride.pickupFrom),
            destination: ride.destAddress,
          })}
        </AppText>
      </View>
      <View>
        <StarInput
          stars={values.stars}
          onChange={stars => void setFieldValue('stars', stars)}
        />
        {!isLargeText && starsAlert}
      </View>
      <View style={styles.tagsTitle}>
        <SectionTitle title={t('rating.tagsTitle')} />
      </View>
      <TagChips
        selectedTags={values.tags}
        onChange={tags => void setFieldValue('tags', tags)}
      />
      <CommentField
        comment={values.comment}
        error={errors.comment}
        onChange={comment => void setFieldValue('comment', comment)}
      />
      <DiscardGuard
        hasUnsavedChanges={values.comment.trim() !== '' && !isSubmitted}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.xs, marginTop: spacing.s },
  question: { marginTop: spacing.m },
  tagsTitle: { alignItems: 'center', marginBottom: -spacing.xs },
});
