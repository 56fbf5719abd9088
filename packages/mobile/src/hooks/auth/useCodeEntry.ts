// The sign-in code as it is typed; a complete code is verified at once.

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { startSession } from '../../app/session';
import { extractDigits } from '../../helpers/validation';
import { verifySignInCode } from '../../services/auth';
import { hasErrorCode } from '../../services/errors';
import { useAppContext } from '../useAppContext';

export const CODE_LENGTH = 6;

/** A whole pasted code replaces the digits that were typed before it. */
function extractCode(text: string, previousCode: string): string {
  const digits = extractDigits(text);
  const isPastedAfterDigits =
    digits.length === previousCode.length + CODE_LENGTH;
  return isPastedAfterDigits
    ? digits.slice(-CODE_LENGTH)
    : digits.slice(0, CODE_LENGTH);
}

export function useCodeEntry(email: string) {
  const context = useAppContext();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: async (completeCode: string) =>
      startSession(
        context,
        await verifySignInCode(context.api, email, completeCode)
      ),
    onError(error) {
      if (hasErrorCode(error, 'invalid_code')) {
        setCode('');
      }
    },
  });

  function changeCode(text: string) {
    if (verification.isPending) {
      return;
    }
    const nextCode = extractCode(text, code);
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      verification.mutate(nextCode);
    } else {
      verification.reset();
    }
  }

  return {
    code,
    changeCode,
    retryCode: () => changeCode(code),
    clearCode: () => changeCode(''),
    isVerifying: verification.isPending,
    error: verification.error,
  };
}
