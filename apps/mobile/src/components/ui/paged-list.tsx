import { makeStyles, useTheme } from '@rneui/themed';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { PagedQuery } from '@/hooks/queries/use-paged-query';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { translateError } from '@/i18n/translate-error';

import { Banner } from './banner';
import { Column } from './layout';
import { QueryFallback, StaleDataBanner, type QueryFallbackProps } from './query-state';

/** A list's `onEndReached`. After a failure only the footer's button tries again. */
export function loadNextPage<Item>(query: PagedQuery<Item>): void {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
    void query.fetchNextPage();
  }
}

/** The spinner or error of the page after the last loaded one. */
export function NextPageState<Item>({ query }: { query: PagedQuery<Item> }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme().theme;

  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.footer} />;
  }
  if (!query.isFetchNextPageError) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <Banner
        tone="error"
        message={translateError(query.error)}
        action={{ label: t('common.retry'), onPress: query.fetchNextPage }}
      />
    </View>
  );
}

function RowSeparator(): ReactNode {
  return <View style={useStyles().separator} />;
}

interface PagedListProps<Item> extends QueryFallbackProps<Item[]> {
  query: PagedQuery<Item>;
  /** Rows are recycled, so a row keeps no state of its own. */
  renderItem: ListRenderItem<Item>;
  empty: ReactNode;
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactNode;
  /** Shown instead of the rows, as for another tab under the same header. The scroll position stays. */
  replacement?: ReactNode;
  /** For a pull that refreshes more than `query`. */
  onRefresh?: () => Promise<unknown>;
}

/** A padded, virtualised list that fills a Screen, with paging, pull to refresh and every state of its query. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactNode {
  const { query, renderItem, skeleton, errorTitle, empty, header, replacement, onRefresh = query.refetch } = props;
  const styles = useStyles();
  const { spacing } = useTheme().theme;
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const fallback = query.data ? empty : <QueryFallback query={query} skeleton={skeleton} errorTitle={errorTitle} />;
  const isStale = query.isRefetchError && !replacement;

  return (
    <Animated.View entering={FadeIn} style={styles.container}>
      <FlashList
        ref={listRef}
        data={replacement ? [] : query.data}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          <Column style={(Boolean(header) || isStale) && styles.header}>
            {header}
            {isStale && <StaleDataBanner query={query} />}
          </Column>
        }
        ListEmptyComponent={<>{replacement ?? fallback}</>}
        ListFooterComponent={replacement ? null : <NextPageState query={query} />}
        refreshControl={useRefreshControl(onRefresh)}
        // Enabled, it would hold a new first row out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...styles.content, paddingBottom: bottomInset + spacing.lg }}
        onEndReached={replacement ? null : () => loadNextPage(query)}
      />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { flex: 1 },
  content: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
  header: { paddingBottom: spacing.md },
  separator: { height: spacing.md },
  footer: { paddingTop: spacing.md },
}));
