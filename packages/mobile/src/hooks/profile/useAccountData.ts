// Exports and deletes the rider's account.

import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { clearLocalData, endSession } from '../../app/session';
import { NetworkError } from '../../services/errors';
import { deleteUser, exportUserData } from '../../services/users';
import { useAppContext } from '../useAppContext';

export function useExportData() {
  const { api, platform } = useAppContext();
  return useMutation({
    mutationFn: async () =>
      platform.shareFile({
        fileName: 'ortolo-data.json',
        mimeType: 'application/json',
        content: JSON.stringify(await exportUserData(api), null, 2),
      }),
  });
}

export function useDeleteAccount() {
  const { t } = useTranslation();
  const context = useAppContext();
  return useMutation({
    mutationFn: () => deleteUser(context.api),
    // Without an answer the account may be gone, and no later sign-out follows.
    onError(error) {
      if (error instanceof NetworkError) {
        clearLocalData(context);
      }
    },
    async onSuccess() {
      await endSession(context);
      context.stores.banner.getState().showBanner({
        tone: 'success',
        icon: CircleCheck,
        title: t('profile.account.deleted'),
      });
    },
  });
}
