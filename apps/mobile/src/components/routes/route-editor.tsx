import { listRouteViolations, ROUTE_LIMITS, type PlannedRoute, type RouteStop } from '@semt/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { Banner, Button, Column, IconButton, ScrollScreen } from '@/components/ui';
import {
  NEW_DRAFT_ID,
  setRouteDraft,
  setRouteDraftWithUndo,
  useRouteDraft,
  type RouteDraft,
} from '@/store/route-draft-store';

import { AddStopButton } from './add-stop-button';
import { PastDateBanner } from './past-date-banner';
import { RouteMap } from './route-map';
import { RouteTimeline } from './route-timeline';
import { ScheduleCard } from './schedule-card';
import { useRouteText } from './use-route-text';

interface RouteEditorProps extends PropsWithChildren {
  draftId: string;
  /** Shown while `draftId` has no draft. */
  initialRoute: PlannedRoute;
  header?: ReactNode;
  saveState: { isPending: boolean; error: Error | null; variables: RouteDraft | undefined };
  onSave: (draft: RouteDraft) => void;
  onRefresh?: () => Promise<unknown>;
}

export function RouteEditor(props: RouteEditorProps): ReactNode {
  const { draftId, initialRoute, header, saveState, onSave, onRefresh, children } = props;
  const { t } = useTranslation();
  const { formatError, formatShareMessage, formatViolation } = useRouteText();
  const draft = useRouteDraft(draftId);
  const route = draft ?? initialRoute;
  const isNew = draftId === NEW_DRAFT_ID;
  const violations = listRouteViolations(route);
  const saveError = saveState.variables === draft ? saveState.error : null;
  const errorMessage = violations[0]
    ? formatViolation(violations[0], route.stops)
    : saveError && formatError(saveError, route.stops);

  function changeStops(stops: RouteStop[], undoMessage?: string): void {
    if (undoMessage) {
      setRouteDraftWithUndo(draftId, { ...route, stops }, undoMessage);
    } else {
      setRouteDraft(draftId, { ...route, stops });
    }
  }

  const shareRoute = (): void => void Share.share({ message: formatShareMessage(route) });
  const footer = draft && (
    <>
      {errorMessage !== null && <Banner tone="error" icon="alert-circle-outline" message={errorMessage} />}
      <Button
        label={t(isNew ? 'routes.editor.save' : 'routes.editor.saveChanges')}
        isDisabled={violations.length > 0}
        isLoading={saveState.isPending}
        onPress={() => onSave(draft)}
      />
    </>
  );

  return (
    <ScrollScreen
      title={t(isNew ? 'routes.editor.title' : 'routes.saved.detailTitle')}
      headerActions={<IconButton icon="share-outline" label={t('common.share')} onPress={shareRoute} />}
      footer={footer}
      onRefresh={onRefresh}
    >
      {/* A successful save deletes the draft, so an edit made meanwhile would be lost. */}
      <Column
        gap="md"
        // A flattened view would move its children, the map too, to a new native parent when `pointerEvents` changes.
        collapsable={false}
        style={{ pointerEvents: saveState.isPending ? 'none' : 'auto' }}
      >
        {header}
        <RouteMap stops={route.stops} />
        <ScheduleCard route={route} onChange={(changedRoute) => setRouteDraft(draftId, changedRoute)} />
        {draft && <PastDateBanner date={draft.date} />}
        <RouteTimeline stops={route.stops} violations={violations} onChange={changeStops} />
        {route.stops.length < ROUTE_LIMITS.maxStopCount && <AddStopButton stops={route.stops} onChange={changeStops} />}
        {draft && (
          <Button
            variant="plain"
            label={t(isNew ? 'routes.editor.discard' : 'routes.editor.discardChanges')}
            onPress={() => setRouteDraftWithUndo(draftId, undefined, t('routes.editor.discarded'))}
          />
        )}
        {children}
      </Column>
    </ScrollScreen>
  );
}
