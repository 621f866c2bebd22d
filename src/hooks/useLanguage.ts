import { format } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../i18n';
import type { en } from '../i18n/en';
import { parseCalendarDate, type CalendarDate } from '../utils/dates';

export const dateLocales = { ko, en: enUS };

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

/** Returns a function that formats a date with one of the patterns under `dateFormats` in the translations. */
export function useDateFormat() {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return useCallback(
    (date: Date | CalendarDate, pattern: keyof typeof en.dateFormats): string =>
      format(
        typeof date === 'string' ? parseCalendarDate(date) : date,
        t(`dateFormats.${pattern}`),
        { locale: dateLocales[language] },
      ),
    [language, t],
  );
}
