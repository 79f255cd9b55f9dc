import type { SavedRoute } from '@semt/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollScreen } from '@/components/ui';
import { useSaveRoute } from '@/hooks/mutations/use-route-mutations';
import { getSavedRoutePath, openPlanner } from '@/lib/route-navigation';
import { NEW_DRAFT_ID, useRouteDraft } from '@/store/route-draft-store';

import { RouteEditor } from './route-editor';

function showSavedRoute({ id }: SavedRoute): void {
  router.replace(getSavedRoutePath(id));
}

export function NewRoute(): ReactNode {
  const { t } = useTranslation();
  const saveMutation = useSaveRoute(NEW_DRAFT_ID);
  // Saving deletes the draft, whose stops stay on screen until the saved route has opened.
  const route = useRouteDraft(NEW_DRAFT_ID) ?? (saveMutation.isError ? undefined : saveMutation.variables);

  if (!route?.stops.length) {
    return (
      <ScrollScreen title={t('routes.editor.title')}>
        <EmptyState
          icon="map-outline"
          title={t('routes.editor.emptyTitle')}
          message={t('routes.editor.emptyMessage')}
          action={{ label: t('routes.plan.title'), onPress: openPlanner }}
        />
      </ScrollScreen>
    );
  }
  return (
    <RouteEditor
      draftId={NEW_DRAFT_ID}
      initialRoute={route}
      saveState={saveMutation}
      onSave={(draft) => saveMutation.mutate(draft, { onSuccess: showSavedRoute })}
    />
  );
}
