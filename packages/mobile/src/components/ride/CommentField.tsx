// The rating's comment, with its length. Longer text is refused, never cut.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  getCommentLength,
  MAX_COMMENT_LENGTH,
} from '../../helpers/ride/ratingSchema';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { TextField } from '../TextField';

const LINE_HEIGHT = 22;

type CommentFieldProps = {
  comment: string;
  error: string | undefined;
  onChange: (comment: string) => void;
};

export function CommentField({ comment, error, onChange }: CommentFieldProps) {
  const { t } = useTranslation();
  const length = getCommentLength(comment);
  const fittingColor =
    length === MAX_COMMENT_LENGTH ? 'warning' : 'secondaryText';

  return (
    <TextField
      label={t('rating.comment')}
      isLabelInline
      multiline
      value={comment}
      error={error}
      onChangeText={onChange}
      style={styles.input}
      accessory={
        <AppText
          aria-label={t('rating.commentLength', {
            length,
            maxLength: MAX_COMMENT_LENGTH,
          })}
          variant="caption"
          color={length > MAX_COMMENT_LENGTH ? 'error' : fittingColor}
          maxFontSizeMultiplier={1.4}
          style={styles.counter}
        >
          {`${length} / ${MAX_COMMENT_LENGTH}`}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: spacing.m + 5 * LINE_HEIGHT,
    maxHeight: spacing.m + 8 * LINE_HEIGHT,
    lineHeight: LINE_HEIGHT,
    marginRight: spacing.m,
    marginBottom: spacing.xxxl,
    paddingBottom: 0,
    textAlignVertical: 'top',
  },
  counter: { position: 'absolute', right: spacing.l, bottom: spacing.s },
});
