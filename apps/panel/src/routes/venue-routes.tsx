import { getIstanbulDate, type StaffProfile } from '@semt/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IoCalendarOutline,
  IoQrCodeOutline,
  IoRestaurantOutline,
  IoShieldOutline,
  IoStorefrontOutline,
} from 'react-icons/io5';
import { Redirect, Route, Switch } from 'wouter';

import { queryKeys } from '@/api/query-keys';
import { useServerNow } from '@/api/server-clock';
import { Notice } from '@/components/notice';
import { QueryState } from '@/components/query-state';
import { MenuPage } from '@/features/menu/menu-page';
import { RedeemPage } from '@/features/redeem/redeem-page';
import { useReservationTotals } from '@/features/today/reservation-queries';
import { TodayPage } from '@/features/today/today-page';
import { VenuePage } from '@/features/venue/venue-page';
import { Layout } from '@/layout/layout';
import { getPlace } from '@/services/places.service';

const PLACE_POLL_INTERVAL_MS = 30_000;

export function VenueRoutes({ profile, placeId }: { profile: StaffProfile; placeId: string }): ReactElement {
  const { t } = useTranslation();
  const placeQuery = useQuery({
    queryKey: queryKeys.place(placeId),
    queryFn: () => getPlace(placeId),
    refetchInterval: PLACE_POLL_INTERVAL_MS,
  });
  const totals = useReservationTotals(placeId, getIstanbulDate(useServerNow()));
  const basePath = `/venues/${placeId}`;
  const navigationItems = [
    {
      href: `${basePath}/today`,
      label: t('navigation.today'),
      icon: IoCalendarOutline,
      badgeCount: totals?.pending.reservationCount,
    },
    { href: `${basePath}/redeem`, label: t('navigation.redeem'), icon: IoQrCodeOutline },
    { href: `${basePath}/menu`, label: t('navigation.menu'), icon: IoRestaurantOutline },
    { href: `${basePath}/details`, label: t('navigation.venue'), icon: IoStorefrontOutline },
    ...(profile.isOperator
      ? [{ href: `/admin/places/${placeId}`, label: t('account.operator'), icon: IoShieldOutline }]
      : []),
  ];

  return (
    <Layout profile={profile} scopeName={placeQuery.data?.name} navigationItems={navigationItems}>
      {placeQuery.data?.isArchived && <Notice tone="warning">{t('venue.archived')}</Notice>}
      <QueryState query={placeQuery}>
        {(place) => (
          <Switch>
            <Route path="/venues/:placeId/today">
              <TodayPage place={place} />
            </Route>
            <Route path="/venues/:placeId/redeem">
              <RedeemPage placeId={place.id} />
            </Route>
            <Route path="/venues/:placeId/menu">
              <MenuPage place={place} />
            </Route>
            <Route path="/venues/:placeId/details">
              <VenuePage place={place} />
            </Route>
            <Redirect to={`${basePath}/today`} replace />
          </Switch>
        )}
      </QueryState>
    </Layout>
  );
}
