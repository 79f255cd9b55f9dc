import type { StaffProfile } from '@semt/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChatbubblesOutline, IoGiftOutline, IoLocationOutline } from 'react-icons/io5';
import { Redirect, Route, Switch } from 'wouter';

import { CampaignPage } from '@/features/campaigns/campaign-page';
import { CampaignsPage } from '@/features/campaigns/campaigns-page';
import { ModerationPage } from '@/features/moderation/moderation-page';
import { PlacePage } from '@/features/places/place-page';
import { PlacesPage } from '@/features/places/places-page';
import { Layout } from '@/layout/layout';

export default function OperatorRoutes({ profile }: { profile: StaffProfile }): ReactElement {
  const { t } = useTranslation();
  const navigationItems = [
    { href: '/admin/places', label: t('navigation.places'), icon: IoLocationOutline },
    { href: '/admin/campaigns', label: t('navigation.campaigns'), icon: IoGiftOutline },
    { href: '/admin/reviews', label: t('navigation.reviews'), icon: IoChatbubblesOutline },
  ];
  return (
    <Layout profile={profile} scopeName={t('account.operator')} navigationItems={navigationItems}>
      <Switch>
        <Route path="/admin/places" component={PlacesPage} />
        <Route path="/admin/places/:placeId">{({ placeId }) => <PlacePage placeId={placeId} />}</Route>
        <Route path="/admin/campaigns" component={CampaignsPage} />
        <Route path="/admin/campaigns/:campaignId">
          {({ campaignId }) => <CampaignPage campaignId={campaignId} />}
        </Route>
        <Route path="/admin/reviews" component={ModerationPage} />
        <Redirect to="/admin/places" replace />
      </Switch>
    </Layout>
  );
}
