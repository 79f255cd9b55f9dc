import type { AssistantIntent, Criteria } from '@semt/domain';

import { ignoreBackground } from './background';
import { buildDislikeCriteria, buildRequestCriteria, EMPTY_CRITERIA } from './criteria';
import { isFollowUp, mergeCriteria } from './follow-up';
import { resolveHomonyms } from './homonyms';
import { detectIntent } from './intent';
import {
  listAreaSpans,
  listLandmarkSpans,
  markAreas,
  markLandmark,
  type NamedArea,
  type NamedLandmark,
  type NameSpan,
} from './names';
import { applyNegation } from './negation';
import { matchPhrases } from './phrase-matching';
import type { Term } from './terms';
import { tokenizeText } from './tokens';

/** The names that only the database knows. */
export interface Gazetteer {
  findAreas(lookupKeys: string[]): Promise<NamedArea[]>;
  /** Returns the place that the earliest matching key names. */
  findLandmark(lookupKeys: string[]): Promise<NamedLandmark | undefined>;
}

export interface ParsedRequest {
  intent: AssistantIntent;
  criteria: Criteria;
}

function listLookupKeys(spans: NameSpan[]): string[] {
  return [...new Set(spans.flatMap(({ lookupKeys }) => lookupKeys))];
}

async function resolveNames(
  terms: Term[],
  gazetteer: Gazetteer,
): Promise<{ terms: Term[] } & Pick<Criteria, 'landmark'>> {
  const areaSpans = listAreaSpans(terms);
  const landmarkSpans = listLandmarkSpans(terms);
  const [areas, landmark] = await Promise.all([
    areaSpans.length > 0 ? gazetteer.findAreas(listLookupKeys(areaSpans)) : [],
    landmarkSpans.length > 0 ? gazetteer.findLandmark(listLookupKeys(landmarkSpans)) : undefined,
  ]);

  const termsWithAreas = markAreas(terms, areaSpans, areas);
  const landmarkSpan = landmark && landmarkSpans.find(({ lookupKeys }) => lookupKeys.includes(landmark.lookupKey));
  return landmarkSpan
    ? { terms: markLandmark(termsWithAreas, landmarkSpan), landmark: { id: landmark.id, name: landmark.name } }
    : { terms: termsWithAreas };
}

export async function parseRequest(
  text: string,
  gazetteer: Gazetteer,
  previousCriteria?: Criteria | null,
): Promise<ParsedRequest> {
  const { terms: namedTerms, ...location } = await resolveNames(matchPhrases(tokenizeText(text)), gazetteer);
  const terms = ignoreBackground(applyNegation(resolveHomonyms(namedTerms)));
  const intent = detectIntent(terms);
  if (intent === 'add_dislike') {
    return { intent, criteria: buildDislikeCriteria(terms) };
  }

  const criteria = { ...buildRequestCriteria(terms), ...location };
  if (previousCriteria && isFollowUp(terms, intent)) {
    return { intent: 'recommend', criteria: mergeCriteria(previousCriteria, criteria, terms) };
  }
  return { intent, criteria: intent === 'out_of_scope' ? EMPTY_CRITERIA : criteria };
}
