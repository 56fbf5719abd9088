// One legal page: terms, privacy notice, imprint or map credits.

import Building2 from 'lucide-react-native/icons/building-2';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';

import { FactCard } from '../../components/profile/FactCard';
import { LegalSections } from '../../components/profile/LegalSections';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { formatPhoneNumber } from '../../helpers/phoneNumbers';
import { useLegalTexts } from '../../hooks/profile/useLegalTexts';
import { useArea } from '../../hooks/useArea';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/PlatformContext';
import type { LegalTexts } from '../../services/types';

type OperatorTextProps = {
  page: keyof LegalTexts;
};

function OperatorText({ page }: OperatorTextProps) {
  return (
    <QueryContent query={useLegalTexts()}>
      {texts => <LegalSections sections={texts[page]} />}
    </QueryContent>
  );
}

function Imprint() {
  const { t } = useTranslation();
  const { name, address, phone, email } = useArea().operator;
  const sections = [
    { heading: t('profile.legal.operator'), text: `${name}\n${address}` },
    {
      heading: t('profile.help.contact'),
      text: `${formatPhoneNumber(phone)}\n${email}`,
    },
  ];
  return <FactCard icon={Building2} sections={sections} />;
}

function MapCredits() {
  const { t } = useTranslation();
  const { mapAttribution } = useArea();
  const { mapboxToken } = usePlatform().config;

  const sections = [
    { heading: t('profile.legal.areaData'), text: mapAttribution },
  ];
  if (mapboxToken) {
    sections.push({
      heading: t('profile.legal.onlineMap'),
      text: t('profile.legal.onlineMapCredit'),
    });
  }
  if (sections.some(({ text }) => text.includes('OpenStreetMap'))) {
    sections.push({
      heading: t('profile.legal.licence'),
      text: t('profile.legal.licenceText'),
    });
  }
  return <FactCard icon={MapIcon} sections={sections} />;
}

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { page } = route.params;
  return (
    <Screen title={t(`profile.legal.${page}`)}>
      {(page === 'terms' || page === 'privacy') && <OperatorText page={page} />}
      {page === 'imprint' && <Imprint />}
      {page === 'credits' && <MapCredits />}
    </Screen>
  );
}
