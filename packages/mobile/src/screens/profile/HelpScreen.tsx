// The operator's support contacts, the legal pages and the app's version.

import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Logo } from '../../components/illustrations/Logo';
import { LegalPageRow } from '../../components/LegalPageRow';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { CrashReportSwitch } from '../../components/profile/CrashReportSwitch';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useIsSignedIn } from '../../hooks/useAppContext';
import { useSupportContact } from '../../hooks/useSupportContact';
import { usePlatform } from '../../platform/PlatformContext';
import { spacing } from '../../theme';

export function HelpScreen() {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const isSignedIn = useIsSignedIn();
  const { phone, email, callSupport, emailSupport } = useSupportContact();

  return (
    <Screen title={t('profile.help.title')}>
      <View style={styles.section}>
        <SectionTitle title={t('profile.help.contact')} />
        <ListGroup>
          <ListRow
            icon={Phone}
            iconTone="accent"
            title={t('common.callSupport')}
            subtitle={phone}
            onPress={callSupport}
          />
          <ListRow
            icon={Mail}
            iconTone="accent"
            title={t('profile.help.sendEmail')}
            subtitle={email}
            onPress={emailSupport}
          />
        </ListGroup>
      </View>
      <View style={styles.section}>
        <SectionTitle title={t('profile.help.legal')} />
        <ListGroup>
          <LegalPageRow page="terms" />
          <LegalPageRow page="privacy" />
          <LegalPageRow page="imprint" />
          <LegalPageRow page="credits" />
        </ListGroup>
      </View>
      {/* The consent outlives sign-out, and a guest has no account screen. */}
      {!isSignedIn && <CrashReportSwitch />}
      <View accessible style={styles.version}>
        <Logo />
        <AppText variant="caption" color="secondaryText">
          {t('profile.help.version', { version: device.appVersion })}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.s, paddingBottom: spacing.xs },
  version: { marginTop: 'auto', alignItems: 'center', gap: spacing.xs },
});
