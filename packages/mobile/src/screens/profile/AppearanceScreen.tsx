// Chooses between the light theme, the dark theme and the phone's setting.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { AppearancePreview } from '../../components/profile/AppearancePreview';
import { Footnote } from '../../components/profile/Footnote';
import { RadioIcon } from '../../components/RadioRow';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { useAppStore } from '../../hooks/useAppContext';
import type { Appearance } from '../../stores/settingsStore';
import { spacing } from '../../theme';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceScreen() {
  const { t } = useTranslation();
  const currentAppearance = useAppStore('settings', state => state.appearance);
  const setAppearance = useAppStore('settings', state => state.setAppearance);

  return (
    <Screen title={t('profile.appearance.title')}>
      <Card role="radiogroup" style={styles.choices}>
        {APPEARANCES.map(appearance => (
          <Touchable
            key={appearance}
            role="radio"
            aria-checked={appearance === currentAppearance}
            aria-label={t(`profile.appearance.${appearance}`)}
            onPress={() => setAppearance(appearance)}
            style={styles.choice}
          >
            <AppearancePreview appearance={appearance} />
            <AppText variant="bodyStrong">
              {t(`profile.appearance.${appearance}`)}
            </AppText>
            <RadioIcon isSelected={appearance === currentAppearance} />
          </Touchable>
        ))}
      </Card>
      <Footnote text={t('profile.appearance.note')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.s,
    paddingHorizontal: spacing.s,
  },
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.s,
    paddingVertical: spacing.s,
  },
});
