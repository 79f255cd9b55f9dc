import type { StaffProfile } from '@semt/domain';
import { useQuery } from '@tanstack/react-query';
import { lazy, type ReactElement } from 'react';
import { Redirect, Route, Router, Switch } from 'wouter';

import { queryKeys } from '@/api/query-keys';
import { QueryState } from '@/components/query-state';
import { ToastOutlet } from '@/components/toast';
import { NoAccessPage } from '@/features/account/no-access-page';
import { StartPage } from '@/features/account/start-page';
import { getProfile } from '@/services/account.service';

import { VenueRoutes } from './venue-routes';

const OperatorRoutes = lazy(() => import('./operator-routes'));

function canManagePlace({ isOperator, places }: StaffProfile, placeId: string): boolean {
  return isOperator || places.some(({ id }) => id === placeId);
}

export default function SignedInRoutes(): ReactElement {
  const profileQuery = useQuery({ queryKey: queryKeys.profile, queryFn: getProfile });
  return (
    <Router base="/panel">
      <ToastOutlet />
      <QueryState query={profileQuery}>
        {(profile) => (
          <Switch>
            <Route path="/">
              <StartPage profile={profile} />
            </Route>
            <Route path="/venues/:placeId/*?">
              {({ placeId }) =>
                canManagePlace(profile, placeId) ? (
                  <VenueRoutes key={placeId} profile={profile} placeId={placeId} />
                ) : (
                  <NoAccessPage profile={profile} cause="noAccess" />
                )
              }
            </Route>
            <Route path="/admin/*?">
              {profile.isOperator ? (
                <OperatorRoutes profile={profile} />
              ) : (
                <NoAccessPage profile={profile} cause="noAccess" />
              )}
            </Route>
            <Redirect to="/" replace />
          </Switch>
        )}
      </QueryState>
    </Router>
  );
}
