import { VENUE_CATEGORIES, type Cuisine } from '@semt/domain';

import { listMatchingKeys, type PlaceFacts, type Rule } from './rules';

/** A cuisine is known from a value of the `cuisine` tag or, for most venues, only from the name. */
function createRules(values: string[], name: RegExp): Rule[] {
  return [{ tags: { cuisine: values } }, { categories: VENUE_CATEGORIES, name }];
}

const KEBAB_RULES = createRules(
  ['kebab', 'kebap', 'doner', 'döner', 'dürüm', 'tantuni'],
  /keba[bp]|doner|\bdurum|ocakbasi|iskender\b|tantuni/,
);
const MEYHANE_RULES = createRules(['meyhane', 'meze'], /meyhane/);
const VEGAN_RULES = [...createRules(['vegan'], /\bvegan/), { tags: { 'diet:vegan': ['yes', 'only'] } }];

const CUISINE_RULES: Record<Cuisine, Rule[]> = {
  turkish: [
    ...createRules(
      ['turkish', 'regional', 'local', 'ottoman', 'pide', 'lahmacun', 'köfte', 'börek', 'kokoreç', 'ev_yemekleri'],
      /lokanta|kofte|\bpide|lahmacun|\bmanti|borek|kokorec|ev yemek|\bpilav|\bcorba|iskembe|fasulye|gozleme|\bciger/,
    ),
    ...KEBAB_RULES,
    ...MEYHANE_RULES,
  ],
  kebab: KEBAB_RULES,
  seafood: createRules(
    ['seafood', 'fish', 'fish_and_chips', 'balık'],
    /\bbalik(ci(si|lik)?|evi)?\b|\bmidye|\bhamsi\b|\bfish\b|seafood/,
  ),
  breakfast: createRules(['breakfast', 'brunch', 'kahvaltı'], /kahvalti|breakfast|brunch|menemen/),
  meyhane: MEYHANE_RULES,
  pizza: createRules(['pizza', 'italian_pizza', 'pizzeria'], /pizz(a|eria)|dominos|little caesars|papa johns/),
  italian: createRules(['italian', 'italian_pizza'], /trattoria|ristorante|osteria|\bital[iy]an/),
  burger: createRules(['burger', 'hamburger'], /burger|mcdonald/),
  asian: createRules(
    [
      'asian',
      'chinese',
      'japanese',
      'korean',
      'thai',
      'vietnamese',
      'indonesian',
      'indian',
      'sushi',
      'ramen',
      'noodle',
    ],
    /sushi|\bramen\b|noodle|\bwok\b|chinese|\bthai\b|korean|\buygur/,
  ),
  vegetarian: [
    ...createRules(['vegetarian'], /vejetaryen|vegetarian/),
    { tags: { 'diet:vegetarian': ['yes', 'only'] } },
    ...VEGAN_RULES,
  ],
  vegan: VEGAN_RULES,
};

export function listCuisines(facts: PlaceFacts): Cuisine[] {
  return listMatchingKeys(facts, CUISINE_RULES);
}
