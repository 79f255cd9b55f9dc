import { Button, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedQuery } from '@/hooks/use-paged-query';

import { QueryState } from './query-state';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  emptyState: ReactElement;
  renderItem(item: Item): ReactElement;
}

export function PagedList<Item>({ query, emptyState, renderItem }: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryState query={query}>
      {(items) => (
        <Stack gap="sm">
          {items.length === 0 ? emptyState : items.map(renderItem)}
          {query.hasNextPage && (
            <Button variant="default" loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
              {t('common.showMore')}
            </Button>
          )}
        </Stack>
      )}
    </QueryState>
  );
}
