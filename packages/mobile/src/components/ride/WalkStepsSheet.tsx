// Every step of a walk, with the next one highlighted.

import { useTranslation } from 'react-i18next';

import { describeStep } from '../../helpers/ride/walkInstructions';
import type { WalkGuidance } from '../../hooks/ride/useWalkGuidance';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../AppText';
import { DialogSheet } from '../DialogSheet';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

type WalkStepsSheetProps = {
  guidance: WalkGuidance;
  isVisible: boolean;
  onClose: () => void;
};

export function WalkStepsSheet({
  guidance: { walk, progress },
  isVisible,
  onClose,
}: WalkStepsSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { route, target } = walk;

  return (
    <DialogSheet
      isVisible={isVisible}
      title={t('ride.walk.stepsTitle', { target: target.name })}
      onClose={onClose}
    >
      <AppText color="secondaryText">
        {t('ride.walk.remaining', {
          minutes: formatter.formatMinutes(progress.remainingMinutes),
          distance: formatter.formatDistance(progress.remainingM),
        })}
      </AppText>
      <ListGroup>
        {route.steps.map((step, index) => {
          const isNext =
            progress.status === 'onRoute' && index === progress.nextStepIndex;
          return (
            <ListRow
              key={index}
              {...describeStep(step, target.name, t, formatter)}
              iconTone={isNext ? 'accent' : 'neutral'}
              value={isNext ? t('ride.walk.next') : null}
            />
          );
        })}
      </ListGroup>
    </DialogSheet>
  );
}
