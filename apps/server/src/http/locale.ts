import type { Locale } from '@semt/domain';
import type { Request } from 'express';

/** Returns Turkish when Accept-Language prefers it or is absent, and English for every other language. */
export function getRequestLocale(request: Request): Locale {
  return request.acceptsLanguages('tr', 'en') === 'tr' ? 'tr' : 'en';
}
