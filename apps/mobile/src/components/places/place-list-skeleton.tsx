import type { ReactNode } from 'react';

import { Column, Row, Skeleton } from '@/components/ui';

import { ROW_COVER_SIZE } from './place-row';

const ROW_COUNT = 5;

export function PlaceListSkeleton(): ReactNode {
  return Array.from({ length: ROW_COUNT }, (_, index) => (
    <Row key={index} gap="md">
      <Skeleton width={ROW_COVER_SIZE} height={ROW_COVER_SIZE} radius="card" />
      <Column flex={1}>
        <Skeleton width="70%" height={18} />
        <Skeleton width="90%" height={14} />
        <Skeleton width="45%" height={14} />
      </Column>
    </Row>
  ));
}
