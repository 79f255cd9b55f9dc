import type { Allergen, Menu, MenuItem, Place } from '@semt/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceTab } from '@/components/place-detail/place-tab';
import { EmptyState, QueryFallback, SectionHeader, Skeleton } from '@/components/ui';
import { useMenu } from '@/hooks/queries/use-places';
import { useAllergenStore } from '@/store/allergen-store';

import { MenuHeader } from './menu-header';
import { MenuItemRow } from './menu-item-row';

const SKELETON = (
  <>
    <Skeleton width="40%" height={24} />
    <Skeleton height={72} radius="card" />
    <Skeleton height={72} radius="card" />
  </>
);

/** Sections follow the order in which the venue first lists them. */
function groupByCategory(items: MenuItem[]): Map<string, MenuItem[]> {
  const sections = new Map(items.map(({ category }): [string, MenuItem[]] => [category, []]));
  items.forEach((item) => sections.get(item.category)?.push(item));
  return sections;
}

function renderMenuRows({ items, updatedAt }: Menu, avoidedAllergens: Allergen[]): ReactElement[] {
  const visibleItems = items.filter(
    ({ allergens }) => !allergens?.some((allergen) => avoidedAllergens.includes(allergen)),
  );
  return [
    <MenuHeader key="header" updatedAt={updatedAt} hiddenItemCount={items.length - visibleItems.length} />,
    ...[...groupByCategory(visibleItems)].flatMap(([category, sectionItems]) => [
      <SectionHeader key={`section:${category}`} title={category} />,
      ...sectionItems.map((item) => <MenuItemRow key={item.id} item={item} />),
    ]),
  ];
}

/** The menu loads with the page, whichever tab is selected, so that it is there offline too. */
export function useMenuTab(place: Place): PlaceTab | null {
  const { t } = useTranslation();
  const menuQuery = useMenu(place);
  const { avoidedAllergens } = useAllergenStore();

  function renderRows(): ReactElement[] {
    if (!menuQuery.data) {
      return [<QueryFallback key="fallback" query={menuQuery} skeleton={SKELETON} errorTitle={t('menu.errorTitle')} />];
    }
    if (menuQuery.data.items.length === 0) {
      return [
        <EmptyState
          key="empty"
          icon="restaurant-outline"
          title={t('menu.empty.title')}
          message={t('menu.empty.message')}
        />,
      ];
    }
    return renderMenuRows(menuQuery.data, avoidedAllergens);
  }

  if (!place.features.menu) {
    return null;
  }
  return { key: 'menu', label: t('menu.title'), rows: renderRows(), onRefresh: menuQuery.refetch };
}
