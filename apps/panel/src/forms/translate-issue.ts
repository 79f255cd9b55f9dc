import type { z } from 'zod';

import { en } from '@/i18n/en';
import { i18n, isCatalogueKey } from '@/i18n/i18n';

/** Words a schema's objection to a field, with the limit that the schema itself reports. */
export function translateIssue(issue: z.core.$ZodIssue, fieldValue: unknown): string {
  const fieldName = String(issue.path[0]);
  if (typeof fieldValue === 'string' && fieldValue.trim() === '') {
    return i18n.t('validation.required');
  }
  if (issue.code === 'custom' && issue.params?.maxLength) {
    return i18n.t('validation.tooLong', { limit: issue.params.maxLength });
  }
  if (issue.code === 'too_big') {
    return i18n.t('validation.tooBig', { limit: Number(issue.maximum) });
  }
  if (issue.code === 'too_small' && issue.origin === 'number') {
    return i18n.t('validation.tooSmall', { limit: Number(issue.minimum) });
  }
  if (isCatalogueKey(en.validation.fields, fieldName)) {
    return i18n.t(`validation.fields.${fieldName}`);
  }
  return i18n.t(issue.code === 'invalid_type' ? 'validation.integer' : 'validation.invalid');
}
