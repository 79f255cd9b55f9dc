import { Box, Text, UnstyledButton } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { IoChevronForward } from 'react-icons/io5';
import { Link } from 'wouter';

import classes from './list-row.module.css';

type ListRowProps = { title: string; subtitle: string; trailing?: ReactNode } & (
  { href: string } | { onClick(): void }
);

export function ListRow({ title, subtitle, trailing, ...target }: ListRowProps): ReactElement {
  const content = (
    <>
      <Box flex={1}>
        <Text fw={500} lh={1.3}>
          {title}
        </Text>
        <Text size="sm" c="dimmed">
          {subtitle}
        </Text>
      </Box>
      {trailing}
    </>
  );
  return 'href' in target ? (
    <UnstyledButton component={Link} href={target.href} className={classes.row}>
      {content}
      <IoChevronForward color="var(--text-muted)" aria-hidden />
    </UnstyledButton>
  ) : (
    <UnstyledButton onClick={target.onClick} className={classes.row}>
      {content}
    </UnstyledButton>
  );
}
