// Keeps the server's copy of the language, which e-mails use, equal to the app's.

import { useEffect } from 'react';

import { useIsOnline } from '../useAppContext';
import { useLanguage } from '../useLanguage';
import { useUpdateUser, useUser } from '../useUser';

/** A failed update is repeated at the next reconnection or launch. */
export function useLanguageSync() {
  const language = useLanguage();
  const serverLanguage = useUser().data?.language;
  const isOnline = useIsOnline();
  const { mutate: updateUser } = useUpdateUser();

  useEffect(() => {
    if (isOnline && serverLanguage && serverLanguage !== language) {
      updateUser({ language });
    }
  }, [isOnline, language, serverLanguage, updateUser]);
}
