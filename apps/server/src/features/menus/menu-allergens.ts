import { ALLERGENS, createNameKey, LOCALES, VOCABULARY_LABELS, type Allergen } from '@semt/domain';

import { createCellError } from './menu-cell-error';

/** Names besides the key and the labels. "Fıstık" and "shellfish" are absent because each can mean two allergens. */
const SYNONYMS: Record<Allergen, string[]> = {
  gluten: ['gluten içeren tahıllar', 'buğday', 'wheat'],
  crustaceans: ['crustacean', 'karides'],
  egg: ['eggs'],
  fish: [],
  peanut: ['peanuts'],
  soy: ['soya fasulyesi', 'soybeans'],
  milk: ['süt ürünleri', 'süt ürünü', 'laktoz', 'dairy', 'lactose'],
  tree_nuts: [
    'sert kabuklu meyveler',
    'sert kabuklu yemiş',
    'kabuklu yemişler',
    'kabuklu yemiş',
    'kuruyemiş',
    'fındık',
    'ceviz',
    'badem',
    'antep fıstığı',
    'kaju',
    'tree nut',
    'nuts',
  ],
  celery: [],
  mustard: [],
  sesame: ['susam tohumu', 'sesame seeds'],
  sulphites: ['sülfit', 'kükürt dioksit', 'sulphite', 'sulfites', 'sulphur dioxide'],
  lupin: ['lüpen'],
  molluscs: ['yumuşakça', 'mollusc', 'mollusks'],
  alcohol: [],
  pork: ['domuz', 'domuz eti', 'domuz ürünleri'],
};

const SEPARATOR = /[,;/|+&\n]|\s(?:ve|and|-)\s/i;

const NONE_DECLARED_KEYS = ['yok', 'alerjen yok', 'içermez', 'alerjen içermez', 'none'].map(createNameKey);

const ALLERGEN_BY_KEY = new Map(
  ALLERGENS.flatMap((allergen) => {
    const labels = LOCALES.map((locale) => VOCABULARY_LABELS[locale].allergen[allergen]);
    return [allergen, ...labels, ...SYNONYMS[allergen]].map((name) => [createNameKey(name), allergen] as const);
  }),
);

function parseAllergen(name: string, row: number): Allergen {
  const allergen = ALLERGEN_BY_KEY.get(createNameKey(name));
  if (!allergen) {
    const cause = `is not a known allergen; use comma-separated names from: ${ALLERGENS.join(', ')}`;
    throw createCellError('menu_allergen_unknown', { row, column: 'allergens', value: name }, cause);
  }
  return allergen;
}

/** An empty cell or a dash gives null (not declared). "Yok" or "none" gives an empty array (none declared). */
export function parseAllergens(value: string, row: number): Allergen[] | null {
  const names = value
    .split(SEPARATOR)
    .map((name) => name.trim())
    .filter((name) => !/^[-–—]*$/.test(name));
  if (names.length === 0) {
    return null;
  }
  if (NONE_DECLARED_KEYS.includes(createNameKey(value))) {
    return [];
  }
  return [...new Set(names)].map((name) => parseAllergen(name, row));
}
