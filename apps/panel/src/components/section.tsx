import { Group, Stack, Title } from '@mantine/core';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>): ReactElement {
  return (
    <Stack component="section" aria-label={title} gap="sm">
      <Group justify="space-between" gap={0} mih="var(--touch-size)" mb={-8}>
        <Title order={2}>{title}</Title>
        {action}
      </Group>
      {children}
    </Stack>
  );
}
