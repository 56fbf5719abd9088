// The first screen: sign in by e-mail, or look around as a guest.

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { EmailForm } from '../../components/auth/EmailForm';
import { LegalLinks } from '../../components/auth/LegalLinks';
import { TownScene } from '../../components/auth/TownScene';
import { Button } from '../../components/Button';
import { Logo } from '../../components/illustrations/Logo';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useIsKeyboardVisible } from '../../hooks/auth/useIsKeyboardVisible';
import { useAppStore } from '../../hooks/useAppContext';
import { useArea } from '../../hooks/useArea';
import { createStylesHook, spacing } from '../../theme';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const area = useArea();
  const isExpired = useAppStore('session', state => state.status === 'expired');
  const continueAsGuest = useAppStore(
    'session',
    state => state.continueAsGuest
  );
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollView = useRef<ScrollView>(null);

  // With the keyboard open, the form is the last part of the content.
  function handleResize() {
    if (isKeyboardVisible) {
      scrollView.current?.scrollToEnd();
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.sky, { paddingTop: insets.top }]}>
        <OfflineBanner style={styles.offlineBanner} />
      </View>
      <ScrollView
        ref={scrollView}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={handleResize}
        onContentSizeChange={handleResize}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: isKeyboardVisible ? spacing.m : insets.bottom },
        ]}
      >
        <View style={[styles.sky, styles.scene]}>
          <TownScene />
        </View>
        <View style={styles.introduction}>
          <Logo />
          <AppText role="heading" variant="display">
            {t('auth.welcome.title')}
          </AppText>
          {isExpired ? (
            <Notice
              tone="warning"
              title={t('auth.welcome.expiredTitle')}
              message={t('auth.welcome.expiredMessage')}
            />
          ) : (
            <AppText color="secondaryText">
              {t('auth.welcome.message', { area: area.name })}
            </AppText>
          )}
        </View>
        <View style={styles.actions}>
          <EmailForm />
          {!isKeyboardVisible && (
            <View>
              <Button
                variant="plain"
                label={t('auth.welcome.checkFare')}
                onPress={continueAsGuest}
              />
              <LegalLinks />
            </View>
          )}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors, scenery }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  sky: { backgroundColor: scenery.sky },
  offlineBanner: { marginHorizontal: spacing.xl, marginVertical: spacing.xs },
  content: { flexGrow: 1 },
  // The scene takes most of the height that the text and the form leave.
  scene: { flexGrow: 8, minHeight: 104 },
  introduction: {
    flexGrow: 1,
    gap: spacing.m,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.l,
  },
  actions: { gap: spacing.s, paddingHorizontal: spacing.xxl },
}));
