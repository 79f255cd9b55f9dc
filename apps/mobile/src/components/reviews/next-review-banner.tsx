import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';

export function NextReviewBanner({ nextReviewAt }: { nextReviewAt: Date | string }): ReactNode {
  const { t } = useTranslation();
  const dateTime = useFormatters().formatDateTime(nextReviewAt, 'long');
  return <Banner icon="calendar-outline" message={t('reviews.nextReview', { dateTime })} />;
}
