// Asks the server to mail a sign-in code.

import { useMutation } from '@tanstack/react-query';

import { requestSignInCode } from '../../services/auth';
import { useAppContext } from '../useAppContext';
import { useLanguage } from '../useLanguage';

export function useRequestCode() {
  const { api } = useAppContext();
  const language = useLanguage();
  return useMutation({
    mutationFn: (email: string) => requestSignInCode(api, email, language),
  });
}
