import { calculateRouteLeg, MINUTES_PER_DAY, roundUpStartMinute, ROUTE_LIMITS, type Criteria } from '@semt/domain';

import { calculateMissedMealShare } from './meals';
import { scheduleVisit, type PlannedStop, type PlanningDay, type StopOption } from './stop-options';
import { scoreStop } from './stop-score';

export const MIN_PLANNED_STOP_COUNT = 3;

const BEAM_WIDTH = 40;
const MAX_DRAFTS_PER_SIGNATURE = 3;
const MISSED_MEAL_PENALTY = 8;

export interface RouteRequest extends PlanningDay {
  options: StopOption[];
  criteria: Criteria;
}

interface Draft {
  stops: PlannedStop[];
  score: number;
  missingRequiredCount: number;
}

/** Only the user's own stops may repeat a name, or a category twice in a row. */
function isComplementary(stops: PlannedStop[], option: StopOption): boolean {
  return stops.every(({ option: other }, index) => {
    const isRepeat =
      other.place.name === option.place.name ||
      (index === stops.length - 1 && other.place.category === option.place.category);
    return other !== option && (!isRepeat || (other.isRequired && option.isRequired));
  });
}

function extendDraft(draft: Draft, option: StopOption, request: RouteRequest): Draft | undefined {
  const { startMinute } = request;
  const missingRequiredCount = draft.missingRequiredCount - Number(option.isRequired);
  if (draft.stops.length + missingRequiredCount >= ROUTE_LIMITS.maxStopCount || !isComplementary(draft.stops, option)) {
    return undefined;
  }
  const lastStop = draft.stops.at(-1);
  const leg = lastStop && calculateRouteLeg(lastStop.option.place, option.place);
  const arrivalMinute = lastStop && leg ? roundUpStartMinute(lastStop.end + leg.minutes) : startMinute;
  const stop = scheduleVisit(option, arrivalMinute);
  if (
    !stop ||
    stop.end - startMinute > ROUTE_LIMITS.maxMinutes ||
    (leg?.distanceMeters ?? 0) > ROUTE_LIMITS.maxLegMeters
  ) {
    return undefined;
  }

  const stops = [...draft.stops, stop];
  const hasRoomForMeal =
    stops.some((other) => !other.option.isRequired) || stops.length + missingRequiredCount < ROUTE_LIMITS.maxStopCount;
  if (hasRoomForMeal && calculateMissedMealShare(stops) === 1) {
    return undefined;
  }
  const stopScore = scoreStop(draft.stops, stop, { leg, waitingMinutes: stop.start - arrivalMinute }, request);
  return { stops, score: draft.score + stopScore, missingRequiredCount };
}

/** Keeps the best drafts, but few of each sequence of categories, so that one dead end cannot fill the beam. */
function selectBeam(drafts: Draft[]): Draft[] {
  const beam: Draft[] = [];
  const signatureCounts = new Map<string, number>();
  for (const draft of drafts.sort((first, second) => second.score - first.score)) {
    const signature = draft.stops
      .map(({ option }) => (option.isRequired ? option.place.id : option.place.category))
      .join();
    const count = signatureCounts.get(signature) ?? 0;
    signatureCounts.set(signature, count + 1);
    if (count < MAX_DRAFTS_PER_SIGNATURE && beam.push(draft) === BEAM_WIDTH) {
      break;
    }
  }
  return beam;
}

function isComplete({ stops, missingRequiredCount }: Draft): boolean {
  const options = stops.map(({ option }) => option);
  const isMixed = new Set(options.map(({ place }) => place.kind)).size > 1;
  const isFilledByUser = options.filter(({ isRequired }) => isRequired).length === ROUTE_LIMITS.maxStopCount;
  return (
    stops.length >= MIN_PLANNED_STOP_COUNT &&
    (stops[0]?.start ?? 0) < MINUTES_PER_DAY &&
    missingRequiredCount === 0 &&
    (isMixed || isFilledByUser) &&
    options.some(({ isAtArea }) => isAtArea)
  );
}

function calculateFinalScore({ stops, score }: Draft): number {
  return calculateMissedMealShare(stops) > 0 ? score - MISSED_MEAL_PENALTY : score;
}

/** Returns complete routes, best first, from a beam search that appends one stop at a time. */
export function searchRoutes(request: RouteRequest): PlannedStop[][] {
  const { options } = request;
  const completeDrafts: Draft[] = [];
  let beam: Draft[] = [
    { stops: [], score: 0, missingRequiredCount: options.filter(({ isRequired }) => isRequired).length },
  ];
  while (beam.length > 0) {
    const drafts = beam.flatMap((draft) => options.flatMap((option) => extendDraft(draft, option, request) ?? []));
    completeDrafts.push(...selectBeam(drafts.filter(isComplete)));
    beam = selectBeam(drafts);
  }
  return completeDrafts
    .sort((first, second) => calculateFinalScore(second) - calculateFinalScore(first))
    .map(({ stops }) => stops);
}
