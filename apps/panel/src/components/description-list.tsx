import { Card, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import classes from './description-list.module.css';

export function DescriptionList({ entries }: { entries: [label: string, value: string | null][] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card component="dl" m={0} py={6}>
      {entries.map(([label, value]) => (
        <div key={label} className={classes.entry}>
          <Text component="dt" size="sm" c="dimmed">
            {label}
          </Text>
          <Text component="dd" lh={1.4} c={value === null ? 'dimmed' : undefined}>
            {value ?? t('venue.notSet')}
          </Text>
        </div>
      ))}
    </Card>
  );
}
