import { Button, Group, Text } from '@mantine/core';
import { MENU_LIMITS, type MenuItem, type StaffPlace } from '@semt/domain';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoCloudUploadOutline } from 'react-icons/io5';

import { queryKeys } from '@/api/query-keys';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';
import { formatInstant } from '@/i18n/formatters';
import { getMenu } from '@/services/menus.service';

import { removeMenuItem } from './menu-edits';
import { MenuItemSheet } from './menu-item-sheet';
import { MenuList } from './menu-list';
import { MenuUploadSheet } from './menu-upload-sheet';

type OpenSheet = { type: 'upload' } | { type: 'edit'; item?: MenuItem } | { type: 'remove'; item: MenuItem };

function MenuEditor({ placeId, items }: { placeId: string; items: MenuItem[] }): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = (): void => setSheet(undefined);
  const isFull = items.length >= MENU_LIMITS.itemCount;
  const categories = [...new Set(items.map(({ category }) => category))];

  return (
    <>
      <Group grow gap="sm">
        <Button
          variant="default"
          leftSection={<IoCloudUploadOutline size={20} />}
          onClick={() => setSheet({ type: 'upload' })}
        >
          {t('menu.upload')}
        </Button>
        <Button leftSection={<IoAdd size={20} />} disabled={isFull} onClick={() => setSheet({ type: 'edit' })}>
          {t('menu.addItem')}
        </Button>
      </Group>
      {isFull && <Notice tone="neutral">{t('menu.full')}</Notice>}
      <MenuList
        items={items}
        onEdit={(item) => setSheet({ type: 'edit', item })}
        onRemove={(item) => setSheet({ type: 'remove', item })}
      />
      {sheet?.type === 'upload' && <MenuUploadSheet placeId={placeId} itemCount={items.length} onClose={closeSheet} />}
      {sheet?.type === 'edit' && (
        <MenuItemSheet placeId={placeId} item={sheet.item} categories={categories} onClose={closeSheet} />
      )}
      {sheet?.type === 'remove' && (
        <ConfirmSheet
          title={t('menu.removeTitle')}
          confirmLabel={t('menu.remove')}
          successMessage={t('menu.removed')}
          onConfirm={() => removeMenuItem(placeId, sheet.item)}
          onClose={closeSheet}
        >
          <Text fw={700}>{sheet.item.name}</Text>
          <Text c="dimmed">{sheet.item.category}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}

export function MenuPage({ place }: { place: StaffPlace }): ReactElement {
  const { t } = useTranslation();
  const menuQuery = useQuery({ queryKey: queryKeys.menu(place.id), queryFn: () => getMenu(place.id) });
  const menu = menuQuery.data;
  const summary =
    menu?.updatedAt && t('menu.summary', { count: menu.items.length, instant: formatInstant(menu.updatedAt) });

  return (
    <Page title={t('navigation.menu')} subtitle={summary}>
      {!place.features.menu && <Notice tone="warning">{t('menu.switchedOff')}</Notice>}
      <QueryState query={menuQuery}>{({ items }) => <MenuEditor placeId={place.id} items={items} />}</QueryState>
    </Page>
  );
}
