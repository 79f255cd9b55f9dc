import { listCueScope } from './cue-scope';
import {
  findNeighbour,
  getCueDirection,
  hasRequested,
  isTerm,
  KIND_SELECTORS,
  listNeighbours,
  type Polarity,
  type Term,
} from './terms';

/** "Artık" makes a refusal lasting, and "today" makes a dislike temporary. */
function getCuePolarity(cue: Term, { isLasting, isTemporary }: { isLasting: boolean; isTemporary: boolean }): Polarity {
  if (isTerm(cue, 'unimportant')) {
    return 'ignored';
  }
  const isDislike = isTerm(cue, 'dislike') || (isTerm(cue, 'refuse') && isLasting);
  return isDislike && !isTemporary ? 'disliked' : 'refused';
}

/** Returns the items of the Turkish "ne kebap ne pizza" (neither, nor). Alone or before eating and drinking, "ne" is "what". */
function listNeitherNorItems(terms: Term[]): Term[] {
  const items = terms
    .flatMap((term, index) => (term.tokens[0]?.text === 'ne' && isTerm(term, 'filler', 'link') ? [index] : []))
    .flatMap((index) => findNeighbour(terms, index, 1) ?? [])
    .filter((term) => isTerm(term, ...KIND_SELECTORS, 'tag', 'drawback', 'area'))
    .filter((term) => !isTerm(term, 'category:restaurant', 'food:alcohol'));
  return items.length > 1 ? items : [];
}

/** Returns what "X olmayan yer istemem" or "otoparksız olmaz" negates twice, and so asks for. */
function listDoubleNegatives(terms: Term[], cue: Term, cueIndex: number): Term[] {
  if (!isTerm(cue, 'refuse', 'dislike')) {
    return [];
  }
  const direction = getCueDirection(cue);
  const neighbours = listNeighbours(terms, cueIndex, direction);
  const offset = neighbours.findIndex((term) => !isTerm(term, 'filler', 'placeNoun'));
  const neighbour = neighbours[offset];
  if (neighbour && isTerm(neighbour, 'lack') && getCueDirection(neighbour) === direction) {
    return listCueScope(terms, neighbour, cueIndex + direction * (offset + 1));
  }
  return neighbour?.polarity === 'refused' ? [neighbour] : [];
}

/** In "loud bars" and "fish restaurants" only the modifier is negated. */
function ignoreModifiedNouns(terms: Term[]): Term[] {
  return terms.map((term, index) => {
    if (term.polarity === 'requested' || !isTerm(term, ...KIND_SELECTORS)) {
      return term;
    }
    const previous = findNeighbour(terms, index, -1);
    const isModifier =
      isTerm(previous, 'tag', 'drawback') ||
      (isTerm(term, 'category:restaurant') && isTerm(previous, 'cuisine', 'food'));
    const isUnknownDish = isTerm(term, 'category:restaurant') && isTerm(terms[index - 1], 'unknown', 'commonWord');
    return (isModifier && previous?.polarity === term.polarity) || isUnknownDish
      ? { ...term, polarity: 'ignored' }
      : term;
  });
}

/** Sets the polarity of each term that the text refuses, dislikes or calls unimportant. */
export function applyNegation(terms: Term[]): Term[] {
  const duration = { isLasting: hasRequested(terms, 'time:lasting'), isTemporary: hasRequested(terms, 'time:today') };
  const polarities = new Map<Term, Polarity>(listNeitherNorItems(terms).map((term) => [term, 'refused']));
  for (const [index, cue] of terms.entries()) {
    if (isTerm(cue, 'lack', 'refuse', 'dislike', 'unimportant')) {
      listCueScope(terms, cue, index).forEach((term) => polarities.set(term, getCuePolarity(cue, duration)));
      listDoubleNegatives(terms, cue, index).forEach((term) => polarities.set(term, 'requested'));
    }
  }
  return ignoreModifiedNouns(terms.map((term) => ({ ...term, polarity: polarities.get(term) ?? term.polarity })));
}
