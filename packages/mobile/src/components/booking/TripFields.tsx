// The "From" and "To" fields, which open address search, and the swap button.

import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppStore } from '../../hooks/useAppContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { TripEndRole } from '../../stores/tripDraftStore';
import { createStylesHook, radius, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { TripEndIcon } from '../TripEndIcon';

const TEXT_INSET = 32;

type TripFieldsProps = {
  names: Record<TripEndRole, string | null>;
  /** A compact card with a shadow, for use above the map. */
  isFloating?: boolean;
};

export function TripFields({ names, isFloating = false }: TripFieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const swapEnds = useAppStore('tripDraft', state => state.swapEnds);

  return (
    <View style={[styles.card, isFloating && styles.floating]}>
      <View style={styles.fields}>
        <TripField end="origin" name={names.origin} isCompact={isFloating} />
        <Divider inset={isLargeText ? 0 : TEXT_INSET} />
        <TripField
          end="destination"
          name={names.destination}
          isCompact={isFloating}
        />
      </View>
      <IconButton
        icon={ArrowUpDown}
        iconSize={20}
        color="secondaryText"
        label={t('booking.swap')}
        onPress={swapEnds}
      />
    </View>
  );
}

type TripFieldProps = {
  end: TripEndRole;
  name: string | null;
  isCompact: boolean;
};

function TripField({ end, name, isCompact }: TripFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const label = end === 'origin' ? t('common.from') : t('common.to');
  const text = name ?? t(`booking.placeholder.${end}`);

  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      onPress={() => navigation.navigate('AddressSearch', { purpose: end })}
      style={styles.field}
    >
      {!isLargeText && <TripEndIcon end={end} />}
      <View style={styles.text}>
        {!isCompact && (
          <AppText variant="caption" color="secondaryText" style={styles.label}>
            {label}
          </AppText>
        )}
        <AppText
          color={name ? 'text' : 'secondaryText'}
          numberOfLines={isLargeText ? undefined : 1}
          style={!isCompact && styles.name}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radius.l,
    backgroundColor: colors.secondaryBackground,
  },
  floating: {
    flex: 1,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  fields: { flex: 1 },
  field: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.s,
  },
  text: { flex: 1 },
  label: { fontSize: 12, lineHeight: 16 },
  name: { fontSize: 16 },
}));
