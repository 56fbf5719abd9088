// Formatting in the rider's language and the area's timezone.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '../helpers/formatter';
import { useAppStore } from './useAppContext';
import { useArea } from './useArea';
import { useLanguage } from './useLanguage';

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timezone } = useArea();
  const getServerTime = useAppStore('connection', state => state.getServerTime);

  return useMemo(
    () => createFormatter({ t, language, timezone, getServerTime }),
    [t, language, timezone, getServerTime]
  );
}
