import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPrompt } from '@/components/home/account-prompt';
import { ExploreShortcuts } from '@/components/home/explore-shortcuts';
import { HomeFeed } from '@/components/home/home-feed';
import { HomeHeader } from '@/components/home/home-header';
import { PlaceCarouselSkeleton } from '@/components/home/place-carousel';
import { NextReservation } from '@/components/reservations/next-reservation';
import { HomePointsCard } from '@/components/rewards/home-points-card';
import { QueryState, ScrollScreen } from '@/components/ui';
import { useHome } from '@/hooks/queries/use-home';

export default function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const homeQuery = useHome();

  return (
    <ScrollScreen onRefresh={() => queryClient.invalidateQueries()}>
      <HomeHeader />
      <HomePointsCard />
      <ExploreShortcuts />
      <AccountPrompt />
      <NextReservation />
      <QueryState query={homeQuery} skeleton={<PlaceCarouselSkeleton />} errorTitle={t('home.errorTitle')}>
        {(home) => <HomeFeed home={home} />}
      </QueryState>
    </ScrollScreen>
  );
}
