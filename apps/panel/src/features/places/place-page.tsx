import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';

import { queryKeys } from '@/api/query-keys';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';
import { showErrorToast, useSave } from '@/hooks/use-save';
import { describePlace } from '@/i18n/formatters';
import { archivePlace, getPlace, restorePlace } from '@/services/places.service';

import { StaffSection } from './staff-section';

export function PlacePage({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation();
  const placeQuery = useQuery({ queryKey: queryKeys.place(placeId), queryFn: () => getPlace(placeId) });
  const [isArchiving, archiveSheet] = useDisclosure();
  const restoration = useSave({
    save: () => restorePlace(placeId),
    successMessage: t('places.restored'),
    onError: showErrorToast,
  });

  return (
    <QueryState query={placeQuery}>
      {(place) => (
        <Page
          title={place.name}
          subtitle={describePlace(place)}
          parent={{ href: '/admin/places', label: t('navigation.places') }}
        >
          {place.address && <Text c="dimmed">{place.address}</Text>}
          {place.isArchived && <Notice tone="warning">{t('venue.archived')}</Notice>}
          <Button component={Link} href={`/venues/${placeId}/details`}>
            {t('places.manage')}
          </Button>
          <StaffSection placeId={placeId} />
          {place.isArchived ? (
            <Button variant="default" loading={restoration.isPending} onClick={() => restoration.mutate()}>
              {t('places.restore')}
            </Button>
          ) : (
            <Button variant="subtle" data-tone="error" onClick={archiveSheet.open}>
              {t('places.archive')}
            </Button>
          )}
          {isArchiving && (
            <ConfirmSheet
              title={t('places.archiveTitle')}
              confirmLabel={t('places.archive')}
              successMessage={t('places.archiveDone')}
              onConfirm={() => archivePlace(placeId)}
              onClose={archiveSheet.close}
            >
              <Text>{t('places.archiveHint', { name: place.name })}</Text>
            </ConfirmSheet>
          )}
        </Page>
      )}
    </QueryState>
  );
}
