import { FORMATTERS, type Formatters } from './formatters';
import { useLocale } from './use-locale';

export function useFormatters(): Formatters {
  return FORMATTERS[useLocale()];
}
