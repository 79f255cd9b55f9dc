import { ActionIcon, Group, Stack, Text, Title } from '@mantine/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { IoArrowBack } from 'react-icons/io5';
import { Link } from 'wouter';

interface PageProps extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
  parent?: { href: string; label: string };
}

export function Page({ title, subtitle, parent, children }: PageProps): ReactElement {
  return (
    <Stack gap="md">
      <Group wrap="nowrap" align="flex-start">
        {parent && (
          <ActionIcon component={Link} href={parent.href} aria-label={parent.label}>
            <IoArrowBack />
          </ActionIcon>
        )}
        <div>
          <Title size={parent ? 'h2' : 'h1'}>{title}</Title>
          {subtitle && (
            <Text size="sm" c="dimmed" mt={2}>
              {subtitle}
            </Text>
          )}
        </div>
      </Group>
      {children}
    </Stack>
  );
}
