import { Card, Stack, Text } from '@mantine/core';
import type { PropsWithChildren, ReactElement } from 'react';
import type { IconType } from 'react-icons';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconType;
  title: string;
  hint?: string;
}

export function EmptyState({ icon: Icon, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <Card p="lg">
      <Stack align="center" gap="xs" ta="center">
        <Icon size={32} color="var(--accent)" aria-hidden />
        <Text fw={700}>{title}</Text>
        {hint && (
          <Text size="sm" c="dimmed">
            {hint}
          </Text>
        )}
        {children && (
          <Stack gap="sm" mt="md">
            {children}
          </Stack>
        )}
      </Stack>
    </Card>
  );
}
