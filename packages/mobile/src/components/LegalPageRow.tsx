// A row that opens one of the legal pages.

import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';

import type { RootStackParamList } from '../navigation/types';
import { ListRow } from './ListRow';

const ICONS = {
  terms: FileText,
  privacy: Lock,
  imprint: Building2,
  credits: MapIcon,
};

type LegalPageRowProps = RootStackParamList['Legal'];

export function LegalPageRow({ page }: LegalPageRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={ICONS[page]}
      title={t(`profile.legal.${page}`)}
      hasChevron
      onPress={() => navigation.navigate('Legal', { page })}
    />
  );
}
