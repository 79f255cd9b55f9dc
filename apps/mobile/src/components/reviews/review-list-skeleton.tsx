import type { ReactNode } from 'react';

import { Card, Row, Skeleton } from '@/components/ui';

export function ReviewListSkeleton(): ReactNode {
  return [0, 1, 2].map((index) => (
    <Card key={index}>
      <Row>
        <Skeleton width={40} height={40} radius="full" />
        <Skeleton width="40%" height={18} />
      </Row>
      <Skeleton height={16} />
      <Skeleton width="70%" height={16} />
    </Card>
  ));
}
