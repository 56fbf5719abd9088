// The stars that the rider has given, and whether they are still to be sent.

import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import type { GivenRatingStatus } from '../../hooks/useRatingStatus';
import { ListRow } from '../ListRow';
import { Stars } from '../Stars';

type GivenRatingRowProps = {
  status: GivenRatingStatus;
};

export function GivenRatingRow({
  status: { kind, rating },
}: GivenRatingRowProps) {
  const { t } = useTranslation();
  const title = t('rating.yours');
  const note = kind === 'queued' ? t('rating.queued.message') : null;
  const stars = t('rating.stars', { count: rating.stars });

  return (
    <ListRow
      aria-label={[title, stars, note].filter(Boolean).join(', ')}
      icon={kind === 'queued' ? CloudUpload : Star}
      iconTone="neutral"
      title={title}
      subtitle={note}
      indicator={<Stars stars={rating.stars} size={18} />}
    />
  );
}
