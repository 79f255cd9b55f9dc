import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/use-formatters';

interface PointsText {
  /** "1,500 points". */
  formatPoints(amount: number): string;
  /** "+50", "−200". */
  formatChange(amount: number): string;
}

export function usePointsText(): PointsText {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return {
    formatPoints: (amount) => t('rewards.points', { count: amount, amount: formatNumber(amount) }),
    formatChange: (amount) => `${amount < 0 ? '−' : '+'}${formatNumber(Math.abs(amount))}`,
  };
}
