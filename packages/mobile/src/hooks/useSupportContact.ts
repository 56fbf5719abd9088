// The operator's phone number, and starting a call or an e-mail.

import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { formatPhoneNumber } from '../helpers/phoneNumbers';
import type { BannerMessage } from '../stores/bannerStore';
import { useAppStore } from './useAppContext';
import { useArea } from './useArea';

export function useSupportContact() {
  const { t } = useTranslation();
  const { operator } = useArea();
  const showBanner = useAppStore('banner', state => state.showBanner);
  const phone = formatPhoneNumber(operator.phone).replaceAll(' ', '\u00a0');

  /** Shows `fallback` on a device that has no app for `url`. */
  function openUrl(url: string, fallback: Omit<BannerMessage, 'tone'>) {
    return Linking.openURL(url).catch(() =>
      showBanner({ tone: 'accent', ...fallback })
    );
  }

  return {
    phone,
    email: operator.email,
    callSupport: () =>
      openUrl(`tel:${operator.phone}`, {
        icon: Phone,
        title: t('common.callSupport'),
        message: phone,
      }),
    emailSupport: () =>
      openUrl(`mailto:${operator.email}`, {
        icon: Mail,
        title: t('profile.help.sendEmail'),
        message: operator.email,
      }),
  };
}
