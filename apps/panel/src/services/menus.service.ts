import { menuSchema, type Menu, type MenuItemInput } from '@semt/domain';

import { requestJson } from '@/api/api-client';

export function getMenu(placeId: string): Promise<Menu> {
  return requestJson(menuSchema, `/staff/places/${placeId}/menu`);
}

export function replaceMenu(placeId: string, items: MenuItemInput[]): Promise<Menu> {
  return requestJson(menuSchema, `/staff/places/${placeId}/menu`, { method: 'PUT', json: { items } });
}

export function uploadMenu(placeId: string, upload: File): Promise<Menu> {
  // Windows reports a CSV file as application/vnd.ms-excel.
  const headers = { 'Content-Type': 'text/csv' };
  return requestJson(menuSchema, `/staff/places/${placeId}/menu`, { method: 'PUT', headers, upload });
}
