import { useTranslation } from 'react-i18next';

import { useExploreStore } from '@/store/explore-store';

/** Most places have no hours, amenities or occupancy on record, so a filter on one also hides places that may match. */
export function useUnknownValuesNote(): string | null {
  const { t } = useTranslation();
  const { isOpenNow, isNotCrowded, amenities } = useExploreStore((state) => state.filters);
  const subjects = [
    isOpenNow && t('explore.hiddenUnknown.hours'),
    isNotCrowded && t('explore.hiddenUnknown.occupancy'),
    amenities.length > 0 && t('explore.hiddenUnknown.amenities'),
  ].filter(Boolean);

  if (subjects.length === 0) {
    return null;
  }
  return t('explore.hiddenUnknown.message', { subjects: subjects.join(t('explore.hiddenUnknown.separator')) });
}
