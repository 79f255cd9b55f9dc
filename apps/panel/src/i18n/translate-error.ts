import { MENU_LIMITS, PHOTO_LIMITS } from '@semt/domain';

import { RequestError } from '@/api/request-error';

import { en } from './en';
import { i18n, isCatalogueKey } from './i18n';

const LIMITS = { ...PHOTO_LIMITS, menuMegabytes: MENU_LIMITS.fileBytes / 1024 ** 2 };

/** Returns the cause and the remedy in the user's language, preceded by the row for a refused file. */
export function translateError(error: unknown): string {
  if (!(error instanceof RequestError) || !isCatalogueKey(en.errors, error.code)) {
    return i18n.t('errors.internal_error');
  }
  const { row, column, ...details } = error.details ?? {};
  const columnKey = String(column);
  const replace = {
    ...LIMITS,
    ...details,
    column: isCatalogueKey(en.menu.columns, columnKey) ? i18n.t(`menu.columns.${columnKey}`) : '',
    allergens: Object.values(i18n.t('vocabulary.allergen', { returnObjects: true })).join(', '),
  };
  const message = i18n.t(`errors.${error.code}`, { replace });
  return row ? i18n.t('common.rowError', { row, message }) : message;
}
