import {
  getCueDirection,
  getLastWord,
  isTerm,
  KIND_SELECTORS,
  listNeighbours,
  type ConceptSelector,
  type Term,
} from './terms';

const DRAWBACK_SELECTORS: ConceptSelector[] = ['drawback', 'tag:lively'];
const OTHER_WORD_SELECTORS: ConceptSelector[] = ['unknown', 'commonWord', 'offTopic', 'landmark', 'request:outing'];

/** Items of one group form a list even without a conjunction. */
const ITEM_GROUPS = {
  kind: KIND_SELECTORS,
  drawback: DRAWBACK_SELECTORS,
  quality: ['tag', 'amenity', 'flag'],
  area: ['area'],
  other: OTHER_WORD_SELECTORS,
} satisfies Record<string, ConceptSelector[]>;

type ItemGroup = keyof typeof ITEM_GROUPS;

interface Item {
  term: Term;
  group: ItemGroup;
  /** The terms between this item and the previous one, or the cue. */
  gap: Term[];
}

const GAP_SELECTORS: ConceptSelector[] = ['filler', 'placeNoun', 'preposition', 'link', 'time', 'followUp', 'near'];

/** "No stairs" and "para harcamak istemiyorum" ask for their criterion, so a cue must not negate it again. */
function isNegativePhrase(term: Term): boolean {
  const isAvoidedAction =
    isTerm(term, 'tag:budget', 'flag:nearby', 'amenity:parking') && /m[ae]k$/.test(getLastWord(term));
  return isAvoidedAction || term.tokens[0]?.text === 'no';
}

/** Returns the items on the cue's side, nearest first, up to the end of the clause. */
function listItems(neighbours: Term[]): Item[] {
  const items: Item[] = [];
  let gap: Term[] = [];
  for (const term of neighbours) {
    const group = (Object.keys(ITEM_GROUPS) as ItemGroup[]).find((name) => isTerm(term, ...ITEM_GROUPS[name]));
    if (group && !isNegativePhrase(term)) {
      items.push({ term, group, gap });
      gap = [];
    } else if (isTerm(term, ...GAP_SELECTORS)) {
      gap.push(term);
    } else {
      break;
    }
  }
  return items;
}

function hasInGap(item: Item | undefined, ...selectors: ConceptSelector[]): boolean {
  return item?.gap.some((term) => isTerm(term, ...selectors)) ?? false;
}

/** "No kebab, pizza or burgers" is one list; "no kebab, pizza please" and "sakin bir kafe, bar olmasın" are not. */
function continuesAfterComma(cue: Term, scope: Item[], item: Item, followingItem: Item | undefined): boolean {
  if (item.group === 'drawback') {
    return item.term.concept !== 'tag:lively' && scope.at(-1)?.group === 'drawback';
  }
  if (item.group !== scope.at(-1)?.group || hasInGap(item, 'placeNoun', 'preposition', 'time')) {
    return false;
  }
  if (getCueDirection(cue) === 1) {
    const isListClosed = scope.some((other) => hasInGap(other, 'link:and', 'link:or'));
    const isListContinued = followingItem?.group === item.group && hasInGap(followingItem, 'link');
    return !isListClosed && !hasInGap(item, 'filler') && (isListContinued || scope.length > 1);
  }
  const isBareItem = followingItem === undefined || hasInGap(followingItem, 'link:comma');
  return scope.length > 1 || (isBareItem && !isTerm(cue, 'lack'));
}

/** Without a link, two items are a list ("kebap döner istemem") or a modifier and its noun ("no loud bars"). */
function continuesWithoutLink(cue: Term, lastItem: Item, item: Item): boolean {
  if (hasInGap(item, 'preposition', 'near', 'placeNoun', 'time')) {
    return false;
  }
  if (lastItem.group === 'other' || (item.group === 'other' && getCueDirection(cue) === 1)) {
    return isTerm(cue, 'dislike');
  }
  const [modifier, noun] = getCueDirection(cue) === 1 ? [lastItem, item] : [item, lastItem];
  if (modifier.group === noun.group) {
    return !hasInGap(item, 'filler') || getCueDirection(cue) === -1;
  }
  return !isTerm(cue, 'lack') && noun.group === 'kind' && ['drawback', 'quality'].includes(modifier.group);
}

/** People rarely refuse these in passing: "ucuz ve kalabalık olmayan" asks for cheap, "yemek, kebap hariç" for food. */
function isPresumedRequested(cue: Term, item: Item): boolean {
  if (isTerm(cue, 'dislike')) {
    return false;
  }
  const isMealBeforeCue = getCueDirection(cue) === -1 && isTerm(item.term, 'category:restaurant');
  return (item.group === 'quality' && !isTerm(cue, 'unimportant')) || (isMealBeforeCue && !hasInGap(item, 'link:and'));
}

function continuesScope(cue: Term, scope: Item[], item: Item, followingItem: Item | undefined): boolean {
  const lastItem = scope.at(-1);
  if (!lastItem) {
    return !hasInGap(item, 'link');
  }
  if (hasInGap(item, 'link:or')) {
    return true;
  }
  if (isPresumedRequested(cue, item)) {
    return false;
  }
  if (hasInGap(item, 'link:and')) {
    const isSameList = [item.group, 'other'].includes(lastItem.group) && item.term.concept !== 'tag:lively';
    return isSameList || isTerm(item.term, 'drawback') || isTerm(cue, 'dislike');
  }
  return hasInGap(item, 'link:comma')
    ? continuesAfterComma(cue, scope, item, followingItem)
    : continuesWithoutLink(cue, lastItem, item);
}

/** Returns the terms that a negating cue applies to: the nearest item and the rest of its list. */
export function listCueScope(terms: Term[], cue: Term, cueIndex: number): Term[] {
  const items = listItems(listNeighbours(terms, cueIndex, getCueDirection(cue)));
  const endIndex = items.findIndex(
    (item, index) => !continuesScope(cue, items.slice(0, index), item, items[index + 1]),
  );
  return (endIndex === -1 ? items : items.slice(0, endIndex)).map(({ term }) => term);
}
