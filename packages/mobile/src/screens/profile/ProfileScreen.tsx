// The Profile tab: the rider's account and settings, or a guest's settings.

import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { AppSettingsGroup } from '../../components/profile/AppSettingsGroup';
import { ProfileSummary } from '../../components/profile/ProfileSummary';
import { RideSettingsGroup } from '../../components/profile/RideSettingsGroup';
import { Screen } from '../../components/Screen';
import { SignOutButton } from '../../components/SignOutButton';
import { Skeleton } from '../../components/Skeleton';
import { useIsSignedIn } from '../../hooks/useAppContext';
import { useUser } from '../../hooks/useUser';

function AccountSummary() {
  const { data: user, error, refetch } = useUser();
  if (user) {
    return <ProfileSummary user={user} />;
  }
  return error ? (
    <ErrorNotice error={error} onRetry={refetch} />
  ) : (
    <Skeleton shape="rows" count={1} />
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  return (
    <Screen title={t('profile.title')}>
      {isSignedIn ? (
        <>
          <AccountSummary />
          <RideSettingsGroup />
        </>
      ) : (
        <EmptyState
          title={t('profile.guest.title')}
          message={t('profile.guest.message')}
          action={{
            label: t('common.signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      )}
      <AppSettingsGroup />
      <ListGroup>
        <ListRow
          icon={CircleQuestionMark}
          title={t('profile.help.title')}
          hasChevron
          onPress={() => navigation.navigate('Help')}
        />
        {isSignedIn && (
          <ListRow
            icon={Shield}
            title={t('profile.account.title')}
            hasChevron
            onPress={() => navigation.navigate('AccountData')}
          />
        )}
      </ListGroup>
      {isSignedIn && <SignOutButton variant="plainDestructive" />}
    </Screen>
  );
}
