import { VOCABULARY_LABELS, type Locale, type PlaceSummary } from '@semt/domain';

import { REASON_WORDING } from './reason-wording';
import type { TasteProfile } from './taste-profile.queries';

const STRONG_AFFINITY = 1;
const MIN_FACT_COUNT = 2;
const MAX_FACT_COUNT = 3;

/** What a request asked for. These facts lead the reason when the place has them. */
type RequestedFacts = Pick<PlaceSummary, 'tags' | 'amenities' | 'cuisines'>;
const NO_REQUESTED_FACTS: RequestedFacts = { tags: [], amenities: [], cuisines: [] };

/** Returns a phrase for each of `facts` that `place` has. A cuisine stays capitalised: several are proper adjectives. */
function describeFacts(place: PlaceSummary, facts: Partial<RequestedFacts>, locale: Locale): string[] {
  const labels = VOCABULARY_LABELS[locale];
  return [
    ...place.cuisines.filter((cuisine) => facts.cuisines?.includes(cuisine)).map((cuisine) => labels.cuisine[cuisine]),
    ...place.tags.filter((tag) => facts.tags?.includes(tag)).map((tag) => labels.tag[tag].toLocaleLowerCase(locale)),
    ...place.amenities
      .filter((amenity) => facts.amenities?.includes(amenity))
      .map((amenity) => REASON_WORDING[locale].amenity[amenity]),
  ];
}

function describePlace(place: PlaceSummary, profile: TasteProfile, locale: Locale, requested: RequestedFacts): string {
  const matchingFacts = new Set([
    ...describeFacts(place, requested, locale),
    ...describeFacts(place, { tags: profile.tasteTags }, locale),
  ]);
  const otherFacts = describeFacts(place, { tags: place.tags, amenities: place.amenities }, locale);
  const factCount = matchingFacts.size > MIN_FACT_COUNT ? MAX_FACT_COUNT : MIN_FACT_COUNT;
  const facts = [...new Set([...matchingFacts, ...otherFacts])].slice(0, factCount);
  if (facts.length === 0) {
    const [cuisine] = describeFacts(place, { cuisines: place.cuisines }, locale);
    return `${cuisine ?? VOCABULARY_LABELS[locale].category[place.category]}, ${place.neighbourhood ?? place.district}`;
  }
  return facts.join(', ');
}

/** Builds a reason from stored facts only, such as "Quiet, has Wi-Fi · you often pick cafés". */
export function buildReason(
  place: PlaceSummary,
  profile: TasteProfile,
  locale: Locale,
  requested = NO_REQUESTED_FACTS,
): string {
  const wording = REASON_WORDING[locale];
  const clauses = [describePlace(place, profile, locale, requested)];
  const affinity = profile.categoryAffinities[place.category] ?? 0;
  if (affinity > 0) {
    clauses.push(wording.describeAffinity(wording.categoryPlural[place.category], affinity >= STRONG_AFFINITY));
  }
  return clauses.join(' · ').replace(/^./, (initial) => initial.toLocaleUpperCase(locale));
}
