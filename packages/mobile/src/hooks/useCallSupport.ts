// Starts a phone call to the operator.

import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAppStore } from './useAppContext';
import { useArea } from './useArea';
import { useSupportPhone } from './useSupportPhone';

/** On a device that cannot make calls, the returned function shows the number. */
export function useCallSupport(): () => Promise<void> {
  const { t } = useTranslation();
  const { phone } = useArea().operator;
  const displayedPhone = useSupportPhone();
  const showBanner = useAppStore('banner', state => state.showBanner);

  return () =>
    Linking.openURL(`tel:${phone}`).catch(() =>
      showBanner({
        tone: 'accent',
        icon: Phone,
        title: t('common.callSupport'),
        message: displayedPhone,
      })
    );
}
