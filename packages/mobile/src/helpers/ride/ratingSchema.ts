// The rules of the rating form.

import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import type { Rating } from '../../services/types';
import { countCodePoints } from '../validation';

export const MAX_COMMENT_LENGTH = 500;

/** Can arrive by pasting; the server cannot store them. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

export interface RatingValues {
  stars: number;
  tags: Rating['tags'];
  comment: string;
}

/** The comment as it is counted and sent. */
export function normalizeComment(comment: string): string {
  return comment.replace(UNSTORABLE_CHARACTERS, '').trim();
}

export function getCommentLength(comment: string): number {
  return countCodePoints(normalizeComment(comment));
}

export function createRatingSchema(t: TFunction) {
  return z.object({
    stars: z.number().min(1, t('rating.starsRequired')),
    tags: z.custom<Rating['tags']>(),
    comment: z
      .string()
      .refine(
        comment => getCommentLength(comment) <= MAX_COMMENT_LENGTH,
        t('rating.commentTooLong', { maxLength: MAX_COMMENT_LENGTH })
      ),
  });
}
