import { normalizeSearchText } from '@semt/domain';

import { DOCUMENTED, matchesRule, type PlaceFacts, type Rule } from './rules';

/** Each doubling of the number of translated names adds this much. */
const TRANSLATION_POINTS = 12;
/** Turkish is the local name, and Arabic names were added in bulk to thousands of ordinary venues. */
const TRANSLATED_NAME_KEY = /^name:(?!tr$|ar$)[a-z]{2,3}$/;

const SIGNALS: (Rule & { points: number })[] = [
  { points: 20, tags: { wikipedia: '*' } },
  { points: 10, tags: { wikidata: '*' } },
  { points: 12, tags: { tourism: ['attraction', 'museum'] } },
  { points: 10, tags: DOCUMENTED, name: /(sarayi|hisari|carsi|carsisi|korusu)$/ },
  // Encyclopedias cover small monuments as fully as the sights that people spend half a day at.
  { points: -15, tags: { wikipedia: '*' }, name: /(sutunu?|tasi|cesmesi|turbesi|aniti|heykeli|pasaji|kemeri)$/ },
  { points: 6, tags: { heritage: '*', landmark: '*' } },
  { points: 5, tags: { website: '*', 'contact:website': '*' } },
  { points: 5, tags: { opening_hours: '*' } },
  { points: 2, tags: { phone: '*', 'contact:phone': '*' } },
  { points: 2, tags: { wikimedia_commons: '*', image: '*' } },
  { points: 2, tags: { wheelchair: ['yes', 'designated', 'limited', 'no'] } },
  { points: 1, tags: { 'addr:street': '*' } },
  { points: 1, tags: { cuisine: '*' } },
  { points: 1, tags: { outdoor_seating: '*' } },
  { points: 1, tags: { internet_access: '*' } },
];

function countTranslations({ tags, foldedName }: PlaceFacts): number {
  return Object.entries(tags).filter(
    ([key, value]) => TRANSLATED_NAME_KEY.test(key) && normalizeSearchText(value) !== foldedName,
  ).length;
}

/** Estimates how well known a place is from how well it is documented. */
export function calculateProminenceScore(facts: PlaceFacts): number {
  const signalPoints = SIGNALS.reduce((sum, signal) => sum + (matchesRule(facts, signal) ? signal.points : 0), 0);
  // Editors fill in the tags of a chain's branch from a template, so they say little about the branch.
  if (facts.tags.brand) {
    return Math.round(signalPoints / 2);
  }
  return Math.round(signalPoints + TRANSLATION_POINTS * Math.log2(1 + countTranslations(facts)));
}
