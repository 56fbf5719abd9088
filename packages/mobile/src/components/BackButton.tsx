// Returns to the previous screen.

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

type BackButtonProps = {
  isFloating?: boolean;
};

export function BackButton({ isFloating = false }: BackButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      iconSize={isFloating ? 22 : 26}
      label={t('common.back')}
      isFloating={isFloating}
      onPress={() => navigation.goBack()}
    />
  );
}
