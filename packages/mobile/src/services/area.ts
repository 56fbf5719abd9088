// The service area, its stops and its legal texts.

import { unwrapResult, type ApiClient } from './client';
import type { Language } from './types';

export function getArea(api: ApiClient) {
  return unwrapResult(api.GET('/area'));
}

export function listStops(api: ApiClient) {
  return unwrapResult(api.GET('/stops'));
}

export function getLegalTexts(api: ApiClient, language: Language) {
  return unwrapResult(api.GET('/legal', { params: { query: { language } } }));
}
