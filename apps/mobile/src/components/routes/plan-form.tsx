import type { Criteria, PlannedRoute, RequestedSchedule } from '@semt/domain';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CriteriaChips } from '@/components/assistant/criteria-chips';
import { usePlaceText } from '@/components/places/use-place-text';
import { Banner, Button, Chip, ChipGroup, ScrollScreen, Section } from '@/components/ui';
import { usePlanRoute } from '@/hooks/mutations/use-route-mutations';
import { useNow } from '@/hooks/use-now';
import { hasErrorCode } from '@/lib/api/request-error';
import { getPlanningSchedule, resolveRequestedSchedule } from '@/lib/route-editing';
import { ROUTE_DRAFT_PATH } from '@/lib/route-navigation';
import { toggleItem } from '@/lib/toggle-item';
import { NEW_DRAFT_ID, setRouteDraft, setRouteDraftWithUndo, useRouteDraft } from '@/store/route-draft-store';

import { AreaField } from './area-field';
import { ScheduleFields } from './schedule-fields';
import { useRouteText } from './use-route-text';

interface PlanFormProps {
  /** What the chat asked for. */
  criteria: Criteria | undefined;
  requestedSchedule: RequestedSchedule | null | undefined;
  isSubmittedImmediately: boolean;
}

export function PlanForm({ criteria, requestedSchedule, isSubmittedImmediately }: PlanFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = usePlaceText();
  const { formatError } = useRouteText();
  const { mutate: planRoute, reset: resetError, error, isPending } = usePlanRoute();
  const draft = useRouteDraft(NEW_DRAFT_ID);
  const draftStops = draft?.stops ?? [];
  const now = useNow();
  const [values, setValues] = useState({
    schedule:
      (requestedSchedule && resolveRequestedSchedule(requestedSchedule, now)) ?? getPlanningSchedule(draft, now),
    area: criteria?.area ?? '',
    omittedPlaceIds: [] as string[],
  });
  const draftPlaceIds = draftStops.map(({ placeId }) => placeId);
  const placeIds = draftPlaceIds.filter((placeId) => !values.omittedPlaceIds.includes(placeId));
  // The form's area replaces the chat's.
  const planCriteria = criteria && { ...criteria, area: null };
  const isAreaUnknown = hasErrorCode(error, 'route_area_unknown');
  const landmarkLabel = criteria?.landmark && t('assistant.criteria.landmark', { name: criteria.landmark.name });

  function changeValues(changes: Partial<typeof values>): void {
    setValues({ ...values, ...changes });
    if (error) {
      resetError();
    }
  }

  function togglePlace(placeId: string): void {
    changeValues({ omittedPlaceIds: toggleItem(values.omittedPlaceIds, placeId, placeIds.includes(placeId)) });
  }

  function openPlan(route: PlannedRoute): void {
    if (draftStops.length > 0) {
      setRouteDraftWithUndo(NEW_DRAFT_ID, route, t('routes.plan.replaced'));
    } else {
      setRouteDraft(NEW_DRAFT_ID, route);
    }
    router.dismissTo(ROUTE_DRAFT_PATH);
  }

  function submitForm(): void {
    const area = values.area.trim() || null;
    planRoute({ ...values.schedule, area, placeIds, criteria: planCriteria }, { onSuccess: openPlan });
  }

  const submitOnOpen = useEffectEvent(() => {
    if (isSubmittedImmediately && draftStops.length === 0) {
      submitForm();
    }
  });
  useEffect(() => submitOnOpen(), []);

  const footer = (
    <>
      {error && !isAreaUnknown && (
        <Banner tone="error" icon="alert-circle-outline" message={formatError(error, draftStops)} />
      )}
      <Button icon="sparkles" label={t('routes.plan.submit')} isLoading={isPending} onPress={submitForm} />
    </>
  );

  return (
    <ScrollScreen title={t('routes.plan.title')} footer={footer}>
      {planCriteria && <CriteriaChips criteria={planCriteria} />}
      <ScheduleFields schedule={values.schedule} onChange={(schedule) => changeValues({ schedule })} />
      <AreaField
        area={values.area}
        anchorLabel={landmarkLabel ?? (placeIds.length > 0 ? t('routes.plan.nearStops') : undefined)}
        error={isAreaUnknown ? t('errors.route_area_unknown') : undefined}
        onChange={(area) => changeValues({ area })}
      />
      {draftStops.length > 0 && (
        <Section
          variant="heading"
          title={t('routes.plan.stops')}
          subtitle={t('routes.plan.stopsNote')}
          action={{ label: t('common.clear'), onPress: () => changeValues({ omittedPlaceIds: draftPlaceIds }) }}
        >
          <ChipGroup>
            {draftStops.map(({ place }) => (
              <Chip
                key={place.id}
                icon="add"
                label={formatName(place)}
                isSelected={placeIds.includes(place.id)}
                onPress={() => togglePlace(place.id)}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
    </ScrollScreen>
  );
}
