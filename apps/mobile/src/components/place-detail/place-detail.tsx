import { makeStyles, useTheme } from '@rneui/themed';
import type { Place } from '@semt/domain';
import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReserveFooter } from '@/components/reservations/reserve-button';
import { useReviewsTab } from '@/components/reviews/use-reviews-tab';
import { Column, SegmentedTabs } from '@/components/ui';
import { useMenuTab } from '@/components/menu/use-menu-tab';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { PAGER_HEIGHT, PhotoPager } from './photo-pager';
import { PlaceActions } from './place-actions';
import { PlaceHeadline } from './place-headline';
import { PlaceTopBar } from './place-top-bar';
import { useOverviewTab } from './use-overview-tab';

interface PlaceDetailProps {
  place: Place;
  /** Shown above the name. */
  notice: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function PlaceDetail({ place, notice, onRefresh }: PlaceDetailProps): ReactNode {
  const styles = useStyles();
  const { spacing } = useTheme().theme;
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const [isPastPhoto, setIsPastPhoto] = useState(false);

  // The tab is a route parameter, so that it survives sign-in and can be linked to.
  const { tab: tabKey } = useLocalSearchParams<{ tab?: string }>();
  const overviewTab = useOverviewTab(place);
  const tabs = [overviewTab, useMenuTab(place), useReviewsTab(place, tabKey)].filter((tab) => tab !== null);
  const selectedTab = tabs.find(({ key }) => key === tabKey) ?? overviewTab;

  return (
    <View style={styles.screen}>
      <PlaceTopBar place={place} isOpaque={isPastPhoto} />
      <FlashList
        data={selectedTab.rows}
        keyExtractor={(row) => `${selectedTab.key}:${row.key}`}
        renderItem={({ item }) => <View style={styles.row}>{item}</View>}
        ListHeaderComponent={
          <>
            <PhotoPager place={place} />
            <Column gap="md" style={styles.summary}>
              {notice}
              <PlaceHeadline place={place} />
              <PlaceActions place={place} />
              <SegmentedTabs tabs={tabs} selectedKey={selectedTab.key} onSelect={(tab) => router.setParams({ tab })} />
            </Column>
          </>
        }
        refreshControl={useRefreshControl(() => Promise.all([onRefresh(), selectedTab.onRefresh?.()]), topInset)}
        // A sheet that a row opens is a descendant of this list, which would otherwise take its first tap.
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottomInset + spacing.md }}
        onScroll={({ nativeEvent }) => setIsPastPhoto(nativeEvent.contentOffset.y > PAGER_HEIGHT / 2)}
        onEndReached={selectedTab.onEndReached}
      />
      <ReserveFooter place={place} />
      {selectedTab.overlay}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  summary: {
    marginTop: -radius.cover,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radius.cover,
    borderTopRightRadius: radius.cover,
    backgroundColor: colors.background,
  },
  row: { paddingTop: spacing.md, paddingHorizontal: spacing.md },
}));
