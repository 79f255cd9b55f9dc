import { makeStyles } from '@rneui/themed';
import type { PointTransaction } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, Icon, PagedList, Row, Screen, Skeleton, Text } from '@/components/ui';
import { usePointTransactions } from '@/hooks/queries/use-rewards';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useFormatters } from '@/i18n/use-formatters';
import { openExplore } from '@/store/explore-store';

import { TRANSACTION_ICONS } from './transaction-icons';
import { usePointsText } from './use-points-text';

const ICON_FRAME_SIZE = 44;

function TransactionRow({ transaction }: { transaction: PointTransaction }): ReactNode {
  const { type, amount, campaignTitle, placeName, createdAt } = transaction;
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { formatChange } = usePointsText();
  const isLargeText = useIsLargeText();

  return (
    <Row accessible role="listitem" gap="md">
      {!isLargeText && (
        <Column align="center" justify="center" style={styles.iconFrame}>
          <Icon name={TRANSACTION_ICONS[type]} color="accent" />
        </Column>
      )}
      <Column gap="xxs" flex={1}>
        <Text variant="bodyStrong">{t(`rewards.history.types.${type}`)}</Text>
        <Text variant="detail" color="textMuted">
          {[campaignTitle ?? placeName, formatTime(createdAt)].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Text variant="heading" color={amount > 0 ? 'success' : 'text'}>
        {formatChange(amount)}
      </Text>
    </Row>
  );
}

export function PointsHistory(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = usePointTransactions();

  function renderTransaction(transaction: PointTransaction, previousTransaction?: PointTransaction): ReactNode {
    const date = formatDate(transaction.createdAt);
    const isFirstOfDate = !previousTransaction || formatDate(previousTransaction.createdAt) !== date;
    return (
      <>
        {isFirstOfDate && (
          <Text role="heading" variant="label" color="textMuted">
            {date}
          </Text>
        )}
        <TransactionRow transaction={transaction} />
      </>
    );
  }

  return (
    <Screen title={t('rewards.history.title')}>
      <PagedList
        query={query}
        renderItem={({ item, index }) => <Column>{renderTransaction(item, query.data?.[index - 1])}</Column>}
        skeleton={Array.from({ length: 8 }, (_, index) => (
          <Skeleton key={index} height={ICON_FRAME_SIZE} />
        ))}
        errorTitle={t('rewards.history.errorTitle')}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('rewards.history.empty.title')}
            message={t('rewards.history.empty.message')}
            action={{ label: t('rewards.history.empty.action'), onPress: openExplore }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  iconFrame: {
    width: ICON_FRAME_SIZE,
    height: ICON_FRAME_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.accentSurface,
  },
}));
