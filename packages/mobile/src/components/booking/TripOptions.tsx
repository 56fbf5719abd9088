// The passenger stepper, and the button and sheet for this trip's needs.

import Accessibility from 'lucide-react-native/icons/accessibility';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listMobilityNeeds } from '../../helpers/mobilityNeeds';
import { useTripOptions } from '../../hooks/booking/useTripOptions';
import { useArea } from '../../hooks/useArea';
import type { MobilityNeeds } from '../../services/types';
import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DialogSheet } from '../DialogSheet';
import { IconCircle } from '../IconCircle';
import { MobilityNeedsFields } from '../MobilityNeedsFields';
import { Stepper } from '../Stepper';
import { Touchable } from '../Touchable';

export function TripOptions() {
  const { t } = useTranslation();
  const { maxPassengers } = useArea();
  const { passengers, mobilityNeeds, setPassengers, setMobilityNeeds } =
    useTripOptions();
  const [editedNeeds, setEditedNeeds] = useState<MobilityNeeds | null>(null);
  const needLabels = listMobilityNeeds(mobilityNeeds, t);

  function handleApply() {
    setMobilityNeeds(editedNeeds ?? mobilityNeeds);
    setEditedNeeds(null);
  }

  return (
    <View style={styles.options}>
      <Touchable
        aria-label={[t('booking.needs.title'), ...needLabels].join(', ')}
        onPress={() => setEditedNeeds(mobilityNeeds)}
      >
        <IconCircle
          icon={Accessibility}
          tone={needLabels.length > 0 ? 'accent' : 'neutral'}
          size={sizes.touchTarget}
        />
      </Touchable>
      <Stepper
        label={t('booking.offers.passengers')}
        icon={User}
        value={passengers}
        valueText={t('common.passengerCount', { count: passengers })}
        min={1}
        max={maxPassengers}
        onChange={setPassengers}
      />
      <DialogSheet
        isVisible={editedNeeds !== null}
        title={t('booking.needs.title')}
        onClose={() => setEditedNeeds(null)}
      >
        <AppText color="secondaryText" style={styles.intro}>
          {t('booking.needs.tripIntro')}
        </AppText>
        <MobilityNeedsFields
          needs={editedNeeds ?? mobilityNeeds}
          onChange={setEditedNeeds}
        />
        <Button label={t('booking.needs.apply')} onPress={handleApply} />
      </DialogSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { marginTop: -spacing.m, marginBottom: spacing.xs },
  options: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
});
