// The rider's avatar, name and e-mail address, with the way to edit them.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getInitials } from '../../helpers/profile/initials';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { User } from '../../services/types';
import { createStylesHook, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { LinkButton } from '../LinkButton';
import { SplitRow } from '../SplitRow';

type ProfileSummaryProps = {
  user: User;
};

export function ProfileSummary({ user }: ProfileSummaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <SplitRow
      value={
        <LinkButton
          label={t('profile.edit')}
          accessibleName={t('profile.contact.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      }
    >
      <View style={styles.summary}>
        {!isLargeText && (
          <View aria-hidden style={styles.avatar}>
            <AppText variant="title" color="accent">
              {getInitials(user.name ?? user.email)}
            </AppText>
          </View>
        )}
        <View accessible style={styles.text}>
          <AppText variant="title">{user.name}</AppText>
          <AppText variant="caption" color="secondaryText">
            {user.email}
          </AppText>
        </View>
      </View>
    </SplitRow>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  avatar: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentBackground,
  },
  text: { flex: 1 },
}));
