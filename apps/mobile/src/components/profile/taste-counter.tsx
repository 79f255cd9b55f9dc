import { MIN_TASTE_TAGS } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '@/components/ui';

export function TasteCounter({ selectedCount }: { selectedCount: number }): ReactNode {
  const { t } = useTranslation();
  const isComplete = selectedCount >= MIN_TASTE_TAGS;
  return (
    <Row gap="xs" justify="center">
      {isComplete && <Icon name="checkmark-circle" size={16} color="success" />}
      <Text variant="label" color={isComplete ? 'success' : 'textMuted'} aria-live="polite">
        {t(`onboarding.counter.${isComplete ? 'complete' : 'incomplete'}`, { selectedCount, minimum: MIN_TASTE_TAGS })}
      </Text>
    </Row>
  );
}
