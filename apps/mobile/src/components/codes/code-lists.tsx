import { makeStyles } from '@rneui/themed';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import {
  CardSkeletons,
  Column,
  EmptyState,
  PagedList,
  QueryFallback,
  Screen,
  SegmentedTabs,
  Skeleton,
  StaleDataBanner,
} from '@/components/ui';
import { useActiveCodes, usePastCodes } from '@/hooks/queries/use-codes';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { CodeCard } from './code-card';

const TAB_KEYS = ['active', 'past'] as const;

function ActiveCodeList(): ReactNode {
  const styles = useStyles(useBottomInset());
  const { t } = useTranslation();
  const query = useActiveCodes();

  return (
    <FlatList
      data={query.data}
      renderItem={({ item }) => <CodeCard code={item} />}
      ListHeaderComponent={query.isRefetchError ? <StaleDataBanner query={query} /> : null}
      ListEmptyComponent={
        query.data ? (
          <EmptyState
            icon="qr-code-outline"
            title={t('codes.list.noActive.title')}
            message={t('codes.list.noActive.message')}
            action={{ label: t('codes.list.noActive.action'), onPress: () => router.dismissTo('/rewards') }}
          />
        ) : (
          <QueryFallback
            query={query}
            skeleton={<Skeleton height={240} radius="cover" />}
            errorTitle={t('codes.list.errorTitle')}
          />
        )
      }
      refreshControl={useRefreshControl(query.refetch)}
      contentContainerStyle={styles.content}
    />
  );
}

function PastCodeList(): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePastCodes()}
      renderItem={({ item }) => <CodeCard code={item} />}
      skeleton={<CardSkeletons heights={[84, 84, 84, 84]} />}
      errorTitle={t('codes.list.errorTitle')}
      empty={
        <EmptyState icon="time-outline" title={t('codes.list.noPast.title')} message={t('codes.list.noPast.message')} />
      }
    />
  );
}

export function CodeLists(): ReactNode {
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState<(typeof TAB_KEYS)[number]>('active');
  const tabs = TAB_KEYS.map((key) => ({ key, label: t(`codes.list.tabs.${key}`) }));

  return (
    <Screen title={t('codes.list.title')}>
      <Column flex={1}>
        <SegmentedTabs tabs={tabs} selectedKey={selectedKey} onSelect={setSelectedKey} />
        {selectedKey === 'active' ? <ActiveCodeList /> : <PastCodeList />}
      </Column>
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }, bottomInset: number) => ({
  content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.sm, paddingBottom: bottomInset + spacing.lg },
}));
