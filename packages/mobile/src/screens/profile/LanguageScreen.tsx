// Chooses the app's language.

import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { Footnote } from '../../components/profile/Footnote';
import { RadioRow } from '../../components/RadioRow';
import { Screen } from '../../components/Screen';
import { useAppStore } from '../../hooks/useAppContext';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGES } from '../../i18n/createI18n';

export function LanguageScreen() {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const setLanguage = useAppStore('settings', state => state.setLanguage);

  return (
    <Screen title={t('profile.language.title')}>
      <ListGroup>
        {LANGUAGES.map(language => (
          <RadioRow
            key={language}
            // In its own language, for a rider who cannot read the current one.
            title={t(`profile.language.names.${language}`, { lng: language })}
            subtitle={t(`profile.language.names.${language}`)}
            isSelected={language === currentLanguage}
            onPress={() => setLanguage(language)}
          />
        ))}
      </ListGroup>
      <Footnote text={t('profile.language.note')} />
    </Screen>
  );
}
