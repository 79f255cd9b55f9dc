import { RequestError } from '@/lib/api/request-error';

import { errors } from './en';
import { i18n } from './i18n';

function isTranslatedCode(code: string): code is keyof typeof errors {
  return code in errors;
}

/** Returns the text for users. A server's `message` is technical and is never shown. */
export function translateError(error: unknown): string {
  const code = error instanceof RequestError && isTranslatedCode(error.code) ? error.code : 'internal_error';
  return i18n.t(`errors.${code}`);
}
