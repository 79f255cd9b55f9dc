import { calculateDistanceMeters, type PhotoCredit, type PlaceSummary, type Position } from '@semt/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/use-formatters';
import { useLocale, useVocabulary } from '@/i18n/use-locale';

interface PlaceText {
  /** The English name in English, where there is one. */
  formatName(place: Pick<PlaceSummary, 'name' | 'englishName'>): string;
  /** "Café · Moda, Kadıköy". */
  formatSubtitle(place: Pick<PlaceSummary, 'category' | 'district' | 'neighbourhood'>): string;
  /** The straight-line distance, or undefined without a position. */
  formatDistanceFrom(position: Position | null | undefined, place: Position): string | undefined;
  formatCredit(credit: PhotoCredit): string;
}

export function usePlaceText(): PlaceText {
  const { t } = useTranslation();
  const locale = useLocale();
  const vocabulary = useVocabulary();
  const { formatDistance } = useFormatters();

  return {
    formatName: ({ name, englishName }) => (locale === 'en' && englishName) || name,
    formatSubtitle({ category, district, neighbourhood }) {
      const area = neighbourhood && neighbourhood !== district ? `${neighbourhood}, ${district}` : district;
      return `${vocabulary.category[category]} · ${area}`;
    },
    formatDistanceFrom: (position, place) =>
      position ? formatDistance(calculateDistanceMeters(position, place)) : undefined,
    formatCredit: ({ author, licence }) =>
      t('place.photo.credit', { credit: licence ? `${author}, ${licence}` : author }),
  };
}
