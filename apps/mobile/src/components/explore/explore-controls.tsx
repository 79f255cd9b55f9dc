import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';

import { Column, Row } from '@/components/ui';

import { CategoryChips } from './category-chips';
import { FilterButton } from './filter-button';
import { SearchField } from './search-field';

export function ExploreControls(): ReactNode {
  return (
    <Column style={useStyles().controls}>
      <Row>
        <Column flex={1}>
          <SearchField />
        </Column>
        <FilterButton />
      </Row>
      <CategoryChips />
    </Column>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  controls: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
}));
