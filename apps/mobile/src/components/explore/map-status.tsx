import type { PlaceSummary } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { PagedQuery } from '@/hooks/queries/use-paged-query';
import { translateError } from '@/i18n/translate-error';
import { resetExploreSearch } from '@/store/explore-store';

import { useUnknownValuesNote } from './use-unknown-values-note';

/** The loading, error and empty states of the map, which stays visible beneath them. */
export function MapStatus({ results }: { results: PagedQuery<PlaceSummary> }): ReactNode {
  const { t } = useTranslation();
  const unknownValuesNote = useUnknownValuesNote();

  if (results.error) {
    return (
      <Banner
        tone="error"
        message={translateError(results.error)}
        action={{ label: t('common.retry'), onPress: results.refetch }}
      />
    );
  }
  if (results.isPending) {
    return <Banner icon="hourglass-outline" message={t('common.loading')} />;
  }
  return (
    <>
      {results.data.length === 0 && (
        <Banner
          icon="search-outline"
          message={t('explore.empty.title')}
          action={{ label: t('explore.empty.action'), onPress: resetExploreSearch }}
        />
      )}
      {unknownValuesNote && <Banner message={unknownValuesNote} />}
    </>
  );
}
