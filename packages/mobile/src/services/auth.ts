// Sign-in by e-mail code, and sign-out.

import { unwrapResult, type ApiClient } from './client';
import type { Language } from './types';

export function requestSignInCode(
  api: ApiClient,
  email: string,
  language: Language
) {
  return unwrapResult(api.POST('/auth/code', { body: { email, language } }));
}

export function verifySignInCode(api: ApiClient, email: string, code: string) {
  return unwrapResult(api.POST('/auth/verify', { body: { email, code } }));
}

export function deleteSession(api: ApiClient) {
  return unwrapResult(api.DELETE('/auth/session'));
}
