import { Card, Table } from '@mantine/core';
import type { RedemptionCount } from '@semt/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoTicketOutline } from 'react-icons/io5';

import { queryKeys } from '@/api/query-keys';
import { EmptyState } from '@/components/empty-state';
import { QueryState } from '@/components/query-state';
import { Section } from '@/components/section';
import { formatFullDate } from '@/i18n/formatters';
import { listRedemptionCounts } from '@/services/campaigns.service';

function RedemptionTable({ rows }: { rows: RedemptionCount[] }): ReactElement {
  const { t } = useTranslation();
  if (rows.length === 0) {
    return (
      <EmptyState icon={IoTicketOutline} title={t('campaigns.noRedemptions')} hint={t('campaigns.noRedemptionsHint')} />
    );
  }
  return (
    <Card p="sm">
      <Table
        tabularNums
        borderColor="var(--divider)"
        horizontalSpacing="sm"
        verticalSpacing="sm"
        style={{ overflowWrap: 'normal' }}
      >
        <Table.Thead>
          <Table.Tr>
            <Table.Th w={110}>{t('campaigns.day')}</Table.Th>
            <Table.Th>{t('campaigns.venue')}</Table.Th>
            <Table.Th ta="right">{t('campaigns.redemptionCount')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map(({ date, placeId, placeName, redemptionCount }) => (
            <Table.Tr key={`${date}:${placeId}`}>
              <Table.Td>{formatFullDate(date)}</Table.Td>
              <Table.Td style={{ overflowWrap: 'anywhere' }}>{placeName}</Table.Td>
              <Table.Td ta="right">{redemptionCount}</Table.Td>
            </Table.Tr>
          ))}
          <Table.Tr>
            <Table.Th scope="row" colSpan={2}>
              {t('campaigns.total')}
            </Table.Th>
            <Table.Td ta="right" fw={700}>
              {rows.reduce((total, row) => total + row.redemptionCount, 0)}
            </Table.Td>
          </Table.Tr>
        </Table.Tbody>
      </Table>
    </Card>
  );
}

export function RedemptionReport({ campaignId }: { campaignId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: queryKeys.redemptionCounts(campaignId),
    queryFn: () => listRedemptionCounts(campaignId),
  });
  return (
    <Section title={t('campaigns.redemptions')}>
      <QueryState query={query}>{({ items }) => <RedemptionTable rows={items} />}</QueryState>
    </Section>
  );
}
