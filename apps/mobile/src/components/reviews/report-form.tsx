import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Chip, ChipGroup, Text } from '@/components/ui';
import { useReportReview } from '@/hooks/mutations/use-review-mutations';
import { translateError } from '@/i18n/translate-error';

const REPORT_REASONS = ['spam', 'offensive', 'fake', 'unrelated', 'personalData', 'photo', 'other'] as const;

export function ReportForm({ reviewId, onDone }: { reviewId: string; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mutate: reportReview, isPending, error } = useReportReview(reviewId);
  const [selectedReason, setSelectedReason] = useState('');
  const reasons = REPORT_REASONS.map((key) => t(`reviews.report.reasons.${key}`));

  return (
    <>
      <Text color="textMuted">{t('reviews.report.message')}</Text>
      <ChipGroup>
        {reasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ChipGroup>
      {error && <Banner tone="error" message={translateError(error)} />}
      <Button
        label={t('reviews.report.confirm')}
        isDisabled={!selectedReason}
        isLoading={isPending}
        onPress={() => reportReview(selectedReason, { onSuccess: onDone })}
      />
    </>
  );
}
