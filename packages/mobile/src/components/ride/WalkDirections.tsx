// The next step of a walk, which opens all of its steps.

import Footprints from 'lucide-react-native/icons/footprints';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeNextStep } from '../../helpers/ride/walkInstructions';
import type { WalkGuidance } from '../../hooks/ride/useWalkGuidance';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { LinkButton } from '../LinkButton';
import { ListRow } from '../ListRow';
import { WalkStepsSheet } from './WalkStepsSheet';

type WalkDirectionsProps = {
  guidance: WalkGuidance;
};

/** For the phases in which walking is the rider's main task. */
export function NextStepCard({ guidance }: WalkDirectionsProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const nextStep = useNextStep(guidance);
  const [areStepsVisible, setAreStepsVisible] = useState(false);

  if (!nextStep) {
    return null;
  }

  const link = (
    <LinkButton
      label={t('ride.walk.allSteps')}
      onPress={() => setAreStepsVisible(true)}
    />
  );
  return (
    <Card style={styles.card}>
      <ListRow {...nextStep} iconTone="accent" action={!isLargeText && link} />
      {isLargeText && link}
      <WalkStepsSheet
        guidance={guidance}
        isVisible={areStepsVisible}
        onClose={() => setAreStepsVisible(false)}
      />
    </Card>
  );
}

/** For the phases in which the vehicle has the rider's attention. */
export function WalkToStopRow({ guidance }: WalkDirectionsProps) {
  const { t } = useTranslation();
  const { formatDistance, formatMinutes } = useFormatter();
  const nextStep = useNextStep(guidance);
  const [areStepsVisible, setAreStepsVisible] = useState(false);
  const { status, remainingM, remainingMinutes } = guidance.progress;

  if (!nextStep) {
    return (
      <ListRow
        icon={MapPinCheck}
        iconTone="success"
        title={t('ride.status.atStop')}
      />
    );
  }

  const isTracked = status !== 'untracked';
  return (
    <>
      <ListRow
        icon={isTracked ? nextStep.icon : Footprints}
        iconTone="neutral"
        title={t('ride.walk.distanceToStop', {
          distance: formatDistance(remainingM),
          minutes: formatMinutes(remainingMinutes),
        })}
        subtitle={
          isTracked
            ? `${nextStep.title} · ${nextStep.subtitle}`
            : t('ride.walk.showDirections')
        }
        hasChevron
        onPress={() => setAreStepsVisible(true)}
      />
      <WalkStepsSheet
        guidance={guidance}
        isVisible={areStepsVisible}
        onClose={() => setAreStepsVisible(false)}
      />
    </>
  );
}

/** Announces each new step while the rider walks, but not each distance. */
function useNextStep({ walk, progress }: WalkGuidance) {
  const { t } = useTranslation();
  const nextStep = describeNextStep(walk, progress, t, useFormatter());
  useAnnouncement(progress.fraction > 0 ? nextStep?.title : null);
  return nextStep;
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
