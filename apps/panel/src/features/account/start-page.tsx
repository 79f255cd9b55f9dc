import { Stack } from '@mantine/core';
import type { StaffProfile } from '@semt/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Redirect } from 'wouter';

import { ListRow } from '@/components/list-row';
import { Page } from '@/components/page';
import { Layout } from '@/layout/layout';

import { listDestinations } from './destinations';
import { NoAccessPage } from './no-access-page';

export function StartPage({ profile }: { profile: StaffProfile }): ReactElement {
  const { t } = useTranslation();
  const destinations = listDestinations(profile);
  if (!destinations[0]) {
    return <NoAccessPage profile={profile} cause="noRole" />;
  }
  if (destinations.length === 1) {
    return <Redirect to={destinations[0].href} replace />;
  }
  return (
    <Layout profile={profile}>
      <Page title={t('account.chooseVenue')}>
        <Stack gap="sm">
          {destinations.map((destination) => (
            <ListRow key={destination.href} {...destination} />
          ))}
        </Stack>
      </Page>
    </Layout>
  );
}
