// The controls for mobility needs, shared by the profile and a single trip.

import Accessibility from 'lucide-react-native/icons/accessibility';
import Baby from 'lucide-react-native/icons/baby';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isStepFree } from '../helpers/mobilityNeeds';
import { useArea } from '../hooks/useArea';
import { useIsLargeText } from '../hooks/useIsLargeText';
import type { MobilityNeeds } from '../services/types';
import { spacing } from '../theme';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { SectionTitle } from './SectionTitle';
import { Stepper } from './Stepper';
import { SwitchRow } from './SwitchRow';

const MAX_CHILD_SEAT_COUNT = 2;

type MobilityNeedsFieldsProps = {
  needs: MobilityNeeds;
  onChange: (needs: MobilityNeeds) => void;
};

export function MobilityNeedsFields({
  needs,
  onChange,
}: MobilityNeedsFieldsProps) {
  const { t } = useTranslation();
  const { maxPassengers } = useArea();
  const isLargeText = useIsLargeText();

  function updateNeeds(changes: Partial<MobilityNeeds>) {
    onChange({ ...needs, ...changes });
  }

  const childSeatStepper = (
    <Stepper
      label={t('booking.needs.childSeats')}
      value={needs.childSeatCount}
      valueText={t('booking.needs.childSeatCount', {
        count: needs.childSeatCount,
      })}
      min={0}
      max={Math.min(MAX_CHILD_SEAT_COUNT, maxPassengers - 1)}
      onChange={childSeatCount => updateNeeds({ childSeatCount })}
    />
  );

  return (
    <>
      <View style={styles.section}>
        <SectionTitle title={t('booking.needs.vehicleSection')} />
        <ListGroup>
          <SwitchRow
            icon={Accessibility}
            title={t('booking.needs.wheelchair')}
            subtitle={t('booking.needs.wheelchairHint')}
            isOn={needs.requiresWheelchairAccess}
            onChange={isOn => updateNeeds({ requiresWheelchairAccess: isOn })}
          />
          <View>
            <ListRow
              icon={Baby}
              title={t('booking.needs.childSeats')}
              subtitle={t('booking.needs.childSeatsHint')}
              action={!isLargeText && childSeatStepper}
            />
            {isLargeText && (
              <View style={styles.stackedStepper}>{childSeatStepper}</View>
            )}
          </View>
        </ListGroup>
      </View>
      <View style={styles.section}>
        <SectionTitle title={t('booking.needs.walkSection')} />
        <ListGroup>
          <SwitchRow
            icon={Route}
            title={t('booking.needs.stepFree')}
            subtitle={
              needs.requiresWheelchairAccess
                ? t('booking.needs.stepFreeImplied')
                : t('booking.needs.stepFreeHint')
            }
            isOn={isStepFree(needs)}
            disabled={needs.requiresWheelchairAccess}
            onChange={stepFree => updateNeeds({ stepFree })}
          />
          <SwitchRow
            icon={Timer}
            title={t('booking.needs.slowWalking')}
            subtitle={t('booking.needs.slowWalkingHint')}
            isOn={needs.walkingSpeed === 'slow'}
            onChange={isOn =>
              updateNeeds({ walkingSpeed: isOn ? 'slow' : 'normal' })
            }
          />
        </ListGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.s },
  stackedStepper: { alignItems: 'flex-start', paddingBottom: spacing.m },
});
