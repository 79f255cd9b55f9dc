import { Box, Group, Stack, Text } from '@mantine/core';
import type { PlaceSummary } from '@semt/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAddCircleOutline } from 'react-icons/io5';

import { ListRow } from '@/components/list-row';
import { PagedList } from '@/components/paged-list';
import { RemoveButton } from '@/components/remove-button';
import { SearchInput } from '@/components/search-input';
import { usePlaceSearch } from '@/hooks/use-place-search';
import { describePlace } from '@/i18n/formatters';

interface VenuePickerProps {
  venues: PlaceSummary[];
  error: ReactNode;
  onChange(venues: PlaceSummary[]): void;
}

function SearchResults({
  searchText,
  onSelect,
}: {
  searchText: string;
  onSelect(place: PlaceSummary): void;
}): ReactElement {
  const { t } = useTranslation();
  const query = usePlaceSearch(searchText);
  return (
    <Box mah={250} style={{ overflowY: 'auto' }}>
      <PagedList
        query={query}
        emptyState={<Text c="dimmed">{t('common.noResults')}</Text>}
        renderItem={(place) => (
          <ListRow
            key={place.id}
            title={place.name}
            subtitle={describePlace(place)}
            trailing={<IoAddCircleOutline size={24} color="var(--accent)" aria-hidden />}
            onClick={() => onSelect(place)}
          />
        )}
      />
    </Box>
  );
}

export function VenuePicker({ venues, error, onChange }: VenuePickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const omitVenue = (venueId: string): PlaceSummary[] => venues.filter(({ id }) => id !== venueId);

  function addVenue(place: PlaceSummary): void {
    onChange([place, ...omitVenue(place.id)]);
    setSearchText('');
  }

  return (
    <Stack gap="sm">
      <SearchInput
        data-path="venueIds"
        label={t('campaigns.fields.venues')}
        placeholder={t('campaigns.searchVenues')}
        error={error}
        value={searchText}
        onSearch={setSearchText}
      />
      {searchText.trim() && <SearchResults searchText={searchText} onSelect={addVenue} />}
      {venues.map(({ id, name, district }) => (
        <Group key={id} justify="space-between" wrap="nowrap" pl="md" bdrs={12} bg="var(--accent-surface)">
          <Text fw={500}>
            {name} · {district}
          </Text>
          <RemoveButton name={name} onClick={() => onChange(omitVenue(id))} />
        </Group>
      ))}
    </Stack>
  );
}
