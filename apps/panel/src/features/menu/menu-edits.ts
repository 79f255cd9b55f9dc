import type { Menu, MenuItemInput } from '@semt/domain';

import { RequestError } from '@/api/request-error';
import { getMenu, replaceMenu } from '@/services/menus.service';

// The server replaces a menu as a whole. Each edit therefore applies to a fresh read, so that it keeps what a
// colleague has saved since the page loaded.

/** Identifies an item by its content, because every replacement of the menu assigns new ids. */
export function getItemKey({ category, name, description, priceTRY, allergens }: MenuItemInput): string {
  return JSON.stringify([category, name, description, priceTRY, allergens]);
}

function findItemIndex(items: MenuItemInput[], item: MenuItemInput): number {
  return items.map(getItemKey).indexOf(getItemKey(item));
}

function getItemIndex(items: MenuItemInput[], item: MenuItemInput): number {
  const index = findItemIndex(items, item);
  if (index === -1) {
    throw new RequestError('menu_item_changed', `The menu no longer has the loaded version of name=${item.name}`);
  }
  return index;
}

function insertIntoCategory(items: MenuItemInput[], item: MenuItemInput): MenuItemInput[] {
  const lastIndex = items.findLastIndex(({ category }) => category === item.category);
  return items.toSpliced(lastIndex === -1 ? items.length : lastIndex + 1, 0, item);
}

export async function addMenuItem(placeId: string, item: MenuItemInput): Promise<Menu> {
  const menu = await getMenu(placeId);
  // A retry after a lost response must not add the item twice.
  return findItemIndex(menu.items, item) === -1 ? replaceMenu(placeId, insertIntoCategory(menu.items, item)) : menu;
}

export async function updateMenuItem(placeId: string, item: MenuItemInput, editedItem: MenuItemInput): Promise<Menu> {
  const { items }: { items: MenuItemInput[] } = await getMenu(placeId);
  const index = getItemIndex(items, item);
  const isSameCategory = editedItem.category === item.category;
  return replaceMenu(
    placeId,
    isSameCategory ? items.with(index, editedItem) : insertIntoCategory(items.toSpliced(index, 1), editedItem),
  );
}

export async function removeMenuItem(placeId: string, item: MenuItemInput): Promise<Menu> {
  const { items } = await getMenu(placeId);
  return replaceMenu(placeId, items.toSpliced(getItemIndex(items, item), 1));
}
