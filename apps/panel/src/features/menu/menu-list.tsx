import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { normalizeSearchText, type MenuItem } from '@semt/domain';
import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoRestaurantOutline, IoSearch } from 'react-icons/io5';

import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { RemoveButton } from '@/components/remove-button';
import { SearchInput } from '@/components/search-input';
import { formatAmount } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';

const ROWS_PER_PAGE = 50;

interface MenuListProps {
  items: MenuItem[];
  onEdit(item: MenuItem): void;
  onRemove(item: MenuItem): void;
}

function filterItems(items: MenuItem[], searchText: string): MenuItem[] {
  const words = normalizeSearchText(searchText).split(' ');
  return items.filter(({ category, name }) => {
    const itemText = normalizeSearchText(`${category} ${name}`);
    return words.every((word) => itemText.includes(word));
  });
}

function describeAllergens({ allergens }: MenuItem): string {
  if (allergens === null) {
    return i18n.t('menu.notDeclared');
  }
  return (
    allergens.map((allergen) => i18n.t(`vocabulary.allergen.${allergen}`)).join(', ') || i18n.t('menu.noneDeclared')
  );
}

export function MenuList({ items, onEdit, onRemove }: MenuListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const matches = useMemo(() => filterItems(items, searchText), [items, searchText]);

  function startSearch(text: string): void {
    setSearchText(text);
    setRowCount(ROWS_PER_PAGE);
  }

  if (items.length === 0) {
    return <EmptyState icon={IoRestaurantOutline} title={t('menu.empty')} hint={t('menu.emptyHint')} />;
  }
  return (
    <Stack gap="sm">
      <SearchInput placeholder={t('menu.search')} value={searchText} onSearch={startSearch} />
      {matches.length === 0 && (
        <EmptyState icon={IoSearch} title={t('common.noResults')} hint={t('common.noResultsHint')} />
      )}
      {matches.slice(0, rowCount).map((item, index) => (
        // Ids change on every save, so the index is the key that keeps the focus and the scroll position.
        <Fragment key={index}>
          {item.category !== matches[index - 1]?.category && (
            <Title order={2} mt="md">
              {item.category}
            </Title>
          )}
          <Group gap={0} wrap="nowrap" bg="var(--surface)" bdrs={16}>
            <ListRow
              title={item.name}
              subtitle={describeAllergens(item)}
              trailing={
                <Text fw={700} mr={-8}>
                  ₺{formatAmount(item.priceTRY)}
                </Text>
              }
              onClick={() => onEdit(item)}
            />
            <RemoveButton name={item.name} onClick={() => onRemove(item)} />
          </Group>
        </Fragment>
      ))}
      {matches.length > rowCount && (
        <Button variant="default" onClick={() => setRowCount(rowCount + ROWS_PER_PAGE)}>
          {t('common.showMore')}
        </Button>
      )}
    </Stack>
  );
}
