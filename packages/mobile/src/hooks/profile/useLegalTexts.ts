// The operator's terms and privacy notice, in the rider's language.

import { useQuery } from '@tanstack/react-query';

import { getLegalTexts } from '../../services/area';
import { queryKeys } from '../../services/queryKeys';
import { useAppContext } from '../useAppContext';
import { useLanguage } from '../useLanguage';

export function useLegalTexts() {
  const { api } = useAppContext();
  const language = useLanguage();
  return useQuery({
    queryKey: queryKeys.legalTexts(language),
    queryFn: () => getLegalTexts(api, language),
  });
}
