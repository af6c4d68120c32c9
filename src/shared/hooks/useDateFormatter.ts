import { useTranslation } from 'react-i18next';

import { createDateFormatter, type DateFormatter } from '@/src/i18n/date-formatter';
import { useLanguage } from '@/src/i18n/i18n';

import { useToday } from './useToday';

export function useDateFormatter(): DateFormatter {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();

  return createDateFormatter(t, language, today);
}
