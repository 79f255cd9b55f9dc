import type { Campaign } from '@semt/domain';
import { useTranslation } from 'react-i18next';

/** "A code is valid for 24 hours", or "for 7 days" when it lasts several whole days. */
export function useCodeLifetimeText({ codeTtlHours }: Campaign): string {
  const { t } = useTranslation();
  const dayCount = codeTtlHours / 24;
  return Number.isInteger(dayCount) && dayCount > 1
    ? t('campaigns.codeLifetimeDays', { count: dayCount })
    : t('campaigns.codeLifetimeHours', { count: codeTtlHours });
}
