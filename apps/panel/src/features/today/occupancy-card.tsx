import { Button, Card, SimpleGrid, Text, Title } from '@mantine/core';
import { getCurrentOccupancy, OCCUPANCY_LEVELS, type OccupancyLevel, type StaffPlace } from '@semt/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerNow } from '@/api/server-clock';
import { showErrorToast, useSave } from '@/hooks/use-save';
import { formatAge } from '@/i18n/formatters';
import { reportOccupancy } from '@/services/places.service';

export function OccupancyCard({ place: { id, lastOccupancy } }: { place: StaffPlace }): ReactElement {
  const { t } = useTranslation();
  const now = useServerNow();
  const currentLevel = getCurrentOccupancy(lastOccupancy, now)?.level;
  const report = useSave({
    save: (level: OccupancyLevel) => reportOccupancy(id, level),
    successMessage: t('today.reported'),
    onError: showErrorToast,
  });

  function describeLastReport(): string {
    if (!lastOccupancy) {
      return t('today.noReport');
    }
    const age = formatAge(lastOccupancy.updatedAt, now);
    return currentLevel
      ? t('today.lastReport', { level: t(`vocabulary.occupancy.${currentLevel}`), age })
      : t('today.staleReport', { age });
  }

  return (
    <Card component="section" aria-label={t('today.occupancy')}>
      <Title order={2} size="h3">
        {t('today.occupancy')}
      </Title>
      <Text size="sm" c="dimmed" mb={12}>
        {describeLastReport()}
      </Text>
      <SimpleGrid cols={{ base: 2, xs: 4 }} spacing="sm">
        {OCCUPANCY_LEVELS.map((level) => (
          <Button
            key={level}
            px="xs"
            variant={level === currentLevel ? 'filled' : 'default'}
            aria-pressed={level === currentLevel}
            loading={report.isPending && report.variables === level}
            onClick={() => report.mutate(level)}
          >
            {t(`vocabulary.occupancy.${level}`)}
          </Button>
        ))}
      </SimpleGrid>
    </Card>
  );
}
