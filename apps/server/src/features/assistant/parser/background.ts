import {
  findNeighbour,
  getCueDirection,
  hasRequested,
  isTerm,
  KIND_SELECTORS,
  listNeighbours,
  SIGHT_SELECTORS,
  type ConceptSelector,
  type Term,
} from './terms';

const REFERENCE_SELECTORS: ConceptSelector[] = [...SIGHT_SELECTORS, 'offTopic:service'];
const CLAUSE_END_SELECTORS: ConceptSelector[] = [
  'boundary',
  'link:comma',
  'time:now',
  'time:today',
  'past:previous',
  'request',
  'route',
  'placeNoun',
  'followUp',
];

/** "Dün kebap yedik", "we already had lunch". */
function listPastTerms(terms: Term[], cue: Term, index: number): Term[] {
  const neighbours = listNeighbours(terms, index, getCueDirection(cue));
  const endIndex = neighbours.findIndex((term) => isTerm(term, ...CLAUSE_END_SELECTORS));
  return endIndex === -1 ? neighbours : neighbours.slice(0, endIndex);
}

function selectTerm(term: Term | undefined, selectors: ConceptSelector[]): Term[] {
  return term && isTerm(term, ...selectors) ? [term] : [];
}

/** "Near the Blue Mosque": an English name ends with its category word. */
function findNamedNoun(terms: Term[], index: number): Term | undefined {
  return listNeighbours(terms, index, 1).find((term) => !isTerm(term, 'filler', 'unknown', 'area'));
}

function listBackgroundTerms(terms: Term[], cue: Term, index: number, isRoute: boolean): Term[] {
  if (isTerm(cue, 'past')) {
    return listPastTerms(terms, cue, index);
  }
  if (isTerm(cue, 'near:next')) {
    return selectTerm(findNamedNoun(terms, index), REFERENCE_SELECTORS);
  }
  if (isTerm(cue, 'near:previous')) {
    return selectTerm(findNeighbour(terms, index, -1), REFERENCE_SELECTORS);
  }
  if (isTerm(cue, 'after') && !isRoute) {
    return selectTerm(findNeighbour(terms, index, getCueDirection(cue)), [...KIND_SELECTORS, 'offTopic']);
  }
  if (isTerm(cue, 'tag:view')) {
    const viewedTerm = terms[index + 1]?.tokens[0]?.text === 'of' ? findNamedNoun(terms, index + 1) : terms[index - 1];
    return selectTerm(viewedTerm, ['category:historic']);
  }
  return [];
}

/** Ignores what only sets the scene: the past, a point of reference ("near the park") or "after dinner". */
export function ignoreBackground(terms: Term[]): Term[] {
  const isRoute = hasRequested(terms, 'route');
  const backgroundTerms = new Set(terms.flatMap((term, index) => listBackgroundTerms(terms, term, index, isRoute)));
  return terms.map((term) =>
    backgroundTerms.has(term) && term.polarity === 'requested' ? { ...term, polarity: 'ignored' } : term,
  );
}
