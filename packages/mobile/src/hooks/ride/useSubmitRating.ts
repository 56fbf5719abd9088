// Hands a rating to the queue, which stores it on disk before it is sent.

import type { TFunction } from 'i18next';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import type { RatingInput } from '../../services/types';
import type { BannerMessage } from '../../stores/bannerStore';
import { useAppContext } from '../useAppContext';

export function useSubmitRating(rideId: string) {
  const { t } = useTranslation();
  const { stores } = useAppContext();

  return (rating: RatingInput) => {
    stores.ratingQueue.getState().addRating({ rideId, rating });
    if (!stores.connection.getState().isOnline) {
      stores.banner.getState().showBanner(buildQueuedBanner(t));
    }
  };
}

export function buildQueuedBanner(t: TFunction): BannerMessage {
  return {
    tone: 'accent',
    icon: CloudUpload,
    title: t('rating.queued.title'),
    message: t('rating.queued.message'),
  };
}
