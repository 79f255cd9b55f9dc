import { Box, Card, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function ListSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" role="progressbar" aria-label={t('common.loading')}>
      {['45%', '60%'].map((titleWidth) => (
        <Card key={titleWidth}>
          <Box h={16} w={titleWidth} bg="var(--surface-strong)" bdrs="xl" />
          <Box h={12} w="80%" mt="sm" bg="var(--surface-strong)" bdrs="xl" />
        </Card>
      ))}
    </Stack>
  );
}
