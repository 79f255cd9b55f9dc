import { listCueScope } from './cue-scope';
import {
  findNeighbour,
  getCueDirection,
  getLastWord,
  hasRequested,
  isTerm,
  KIND_SELECTORS,
  listNeighbours,
  type Polarity,
  type Term,
} from './terms';

const OBJECT_PRONOUNS = ['them', 'it', 'those'];
const EXCESS_WORDS = ['cok', 'fazla', 'asiri', 'too'];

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

/** Without a request, a dislike may stand on the other side of its object: "sevmiyorum barları", "Museums? Hate them". */
function listNegatedTerms(terms: Term[], cue: Term, cueIndex: number, hasRequest: boolean): Term[] {
  const scope = listCueScope(terms, cue, cueIndex);
  if (scope.length > 0 || hasRequest || !isTerm(cue, 'dislike')) {
    return scope;
  }
  const followingScope = listCueScope(terms, { ...cue, concept: 'dislike:next' }, cueIndex);
  const isReferringBack = getCueDirection(cue) === -1 || OBJECT_PRONOUNS.includes(getLastWord(terms[cueIndex + 1]));
  if (followingScope.length > 0 || !isReferringBack) {
    return followingScope;
  }
  const gapLength = listNeighbours(terms, cueIndex, -1).findIndex(
    (term) => !isTerm(term, 'filler', 'boundary', 'link:comma', 'time'),
  );
  return listCueScope(terms, { ...cue, concept: 'dislike:previous' }, cueIndex - gapLength);
}

/** "Taksim çok kalabalık" and "Taksim is too crowded" refuse the area and the drawback without a negating word. */
function listComplaints(terms: Term[]): Term[] {
  return terms.flatMap((term, index) => {
    if (!isTerm(term, 'drawback') || !EXCESS_WORDS.includes(getLastWord(terms[index - 1]))) {
      return [];
    }
    const subject = findNeighbour(terms, index, -1);
    const isStatement = !isTerm(findNeighbour(terms, index, 1), 'lack', 'refuse');
    return subject && isTerm(subject, 'area') && isStatement ? [subject, term] : [];
  });
}

/** The "places" of "kebab places" or "places that are loud" belongs to the dislike, and is no request. */
function includePlaceNouns(terms: Term[]): Term[] {
  return terms.map((term, index) => {
    if (!isTerm(term, 'placeNoun')) {
      return term;
    }
    const previous = findNeighbour(terms, index, -1);
    const isDisliked =
      previous?.polarity === 'disliked' ||
      isTerm(previous, 'dislike:next') ||
      isTerm(findNeighbour(terms, index, 1), 'dislike:previous', 'time:lasting');
    return isDisliked ? { ...term, polarity: 'disliked' } : term;
  });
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
  const hasRequest = hasRequested(terms, 'request');
  const polarities = new Map<Term, Polarity>(
    [...listNeitherNorItems(terms), ...listComplaints(terms)].map((term) => [term, 'refused']),
  );
  for (const [index, cue] of terms.entries()) {
    if (isTerm(cue, 'lack', 'refuse', 'dislike', 'unimportant')) {
      listNegatedTerms(terms, cue, index, hasRequest).forEach((term) =>
        polarities.set(term, getCuePolarity(cue, duration)),
      );
      listDoubleNegatives(terms, cue, index).forEach((term) => polarities.set(term, 'requested'));
    }
  }
  const markedTerms = terms.map((term) => ({ ...term, polarity: polarities.get(term) ?? term.polarity }));
  return includePlaceNouns(ignoreModifiedNouns(markedTerms));
}
