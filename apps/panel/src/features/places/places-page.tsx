import { Button, SegmentedControl } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { PlaceLabel, PlaceSummary } from '@semt/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoArchiveOutline, IoSearch } from 'react-icons/io5';
import { useSearchParams } from 'wouter';

import { queryKeys } from '@/api/query-keys';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { Page } from '@/components/page';
import { PagedList } from '@/components/paged-list';
import { SearchInput } from '@/components/search-input';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { usePlaceSearch } from '@/hooks/use-place-search';
import { describePlace } from '@/i18n/formatters';
import { listArchivedPlaces } from '@/services/places.service';

import { NewPlaceSheet } from './new-place-sheet';

const LIST_NAMES = ['listed', 'archived'] as const;

function renderPlace(place: PlaceLabel | PlaceSummary): ReactElement {
  return (
    <ListRow key={place.id} href={`/admin/places/${place.id}`} title={place.name} subtitle={describePlace(place)} />
  );
}

function ListedPlaces(): ReactElement {
  const { t } = useTranslation();
  // The search is kept in the URL, so that Back returns to its results.
  const [searchParams, setSearchParams] = useSearchParams();
  const searchText = searchParams.get('q') ?? '';
  const query = usePlaceSearch(searchText);
  return (
    <>
      <SearchInput
        placeholder={t('places.search')}
        value={searchText}
        onSearch={(text) => setSearchParams({ q: text }, { replace: true })}
      />
      <PagedList
        query={query}
        renderItem={renderPlace}
        emptyState={<EmptyState icon={IoSearch} title={t('places.empty')} hint={t('places.emptyHint')} />}
      />
    </>
  );
}

function ArchivedPlaces(): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(queryKeys.archivedPlaces, listArchivedPlaces);
  return (
    <PagedList
      query={query}
      renderItem={renderPlace}
      emptyState={
        <EmptyState icon={IoArchiveOutline} title={t('places.noArchived')} hint={t('places.noArchivedHint')} />
      }
    />
  );
}

export function PlacesPage(): ReactElement {
  const { t } = useTranslation();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('listed');
  const [isAdding, newPlaceSheet] = useDisclosure();
  return (
    <Page title={t('navigation.places')}>
      <Button leftSection={<IoAdd size={20} />} onClick={newPlaceSheet.open}>
        {t('places.add')}
      </Button>
      <SegmentedControl
        aria-label={t('navigation.places')}
        data={LIST_NAMES.map((value) => ({ value, label: t(`places.${value}`) }))}
        value={listName}
        onChange={setListName}
      />
      {listName === 'listed' ? <ListedPlaces /> : <ArchivedPlaces />}
      {isAdding && <NewPlaceSheet onClose={newPlaceSheet.close} />}
    </Page>
  );
}
