import type { Category } from '@semt/domain';

import type { TagPattern } from '../element';
import { DOCUMENTED, matchesRule, type PlaceFacts, type Rule } from './rules';

type CategoryRule = Rule & { category: Category };

const EATERY: TagPattern = { amenity: ['cafe', 'restaurant', 'fast_food', 'food_court'], shop: ['bakery', 'pastry'] };
const GREEN_SPACE: TagPattern = { leisure: ['park', 'garden', 'nature_reserve'], tourism: ['picnic_site'] };
const ATTRACTION: TagPattern = { tourism: ['attraction'] };

const DESSERT_NAME =
  /baklava|\btatli(ci|lar|\b)|muhallebi|dondurm|gelato|pasta(ha)?ne|patis+erie|profiterol|lokum|kunefe|waffle|cikolata|lokmaci/;
const CAFE_NAME = /\b[ck]af+e|\bkahve|coffee|\bcay (bahcesi|evi|ocagi)|\bsimit|kiraathane/;
const MEAL_NAME = /restaurant|restoran|lokanta|keba[bp]|kofte|\bpide|doner|lahmacun|ocakbasi|meyhane|borek|corba/;
const BAZAAR_NAME = /pazar|carsi|bazaar|bedesten|pasaj|arasta|\bhani?$|(farmers|flea) market/;
const GALLERY_NAME = /galeri|gallery/;
const MONUMENT_NAME = /\b(sarayi|hisari|kalesi|kasri|kasirlari|kosku|kulesi|camii?|camisi|kilisesi|turbesi)$/;
const HERITAGE_NAME =
  /tarihi|arkeolojik|(cesmesi|sarnici|hamami|m[ae]dresesi|yalisi|kapi|kapisi|gecidi|caddesi|meydani|evleri)$/;

const VENUE_RULES: CategoryRule[] = [
  { category: 'dessert', tags: EATERY, name: DESSERT_NAME, exceptName: MEAL_NAME },
  { category: 'restaurant', tags: EATERY, name: MEAL_NAME, exceptName: CAFE_NAME },
  { category: 'restaurant', tags: { amenity: ['bar', 'pub', 'nightclub'] }, name: /meyhane/ },
  {
    category: 'cafe',
    tags: { amenity: ['fast_food', 'food_court'], shop: ['bakery'] },
    name: CAFE_NAME,
    exceptName: MEAL_NAME,
  },
  { category: 'cafe', tags: { amenity: ['cafe', 'hookah_lounge'] } },
  { category: 'restaurant', tags: { amenity: ['restaurant', 'fast_food', 'food_court'] } },
  { category: 'bar', tags: { amenity: ['bar', 'pub', 'biergarten', 'nightclub'] } },
  { category: 'dessert', tags: { amenity: ['ice_cream'] } },
  { category: 'dessert', tags: { shop: ['pastry', 'confectionery', 'chocolate', 'ice_cream', 'bakery'] } },
  { category: 'cafe', tags: { shop: ['coffee', 'tea'] } },
];

const SIGHT_RULES: CategoryRule[] = [
  { category: 'gallery', tags: { tourism: ['museum'] }, name: GALLERY_NAME, exceptName: /muze/ },
  { category: 'museum', tags: { tourism: ['museum'] } },
  { category: 'museum', tags: { tourism: ['aquarium'] }, withTags: DOCUMENTED },
  { category: 'gallery', tags: { tourism: ['gallery'] } },
  // The marketplace tag is also put on grocers, and the mall tag on historic arcades.
  { category: 'bazaar', tags: { amenity: ['marketplace'] }, name: BAZAAR_NAME },
  { category: 'bazaar', tags: { shop: ['mall'] }, withTags: DOCUMENTED, name: BAZAAR_NAME },
  { category: 'beach', tags: { natural: ['beach'], leisure: ['beach_resort'] } },
  // The grounds of a palace or castle are often mapped as a park that bears its name.
  { category: 'historic', tags: { leisure: ['park', 'garden'], tourism: ['viewpoint'] }, name: MONUMENT_NAME },
  { category: 'park', tags: GREEN_SPACE },
  { category: 'park', tags: { tourism: ['zoo', 'theme_park'] }, withTags: DOCUMENTED },
  { category: 'historic', tags: { historic: '*' } },
  { category: 'viewpoint', tags: { tourism: ['viewpoint'] } },
  {
    category: 'historic',
    tags: { amenity: ['place_of_worship', 'public_bath', 'fountain', 'clock'] },
    withTags: DOCUMENTED,
  },
  { category: 'historic', tags: { amenity: ['public_bath'] }, name: /tarihi/ },
  { category: 'historic', tags: { tourism: ['artwork'] }, withTags: { wikipedia: '*' } },
  {
    category: 'gallery',
    tags: { amenity: ['arts_centre'] },
    name: /galeri|gallery|\bart|sanat (merkezi|evi)/,
    exceptName: /kultur|akademi/,
  },
];

/** `tourism=attraction` says nothing about the kind of sight, so the name decides. */
const ATTRACTION_RULES: CategoryRule[] = [
  { category: 'museum', tags: ATTRACTION, name: /muzesi|museum/ },
  { category: 'gallery', tags: ATTRACTION, name: /galeri|(kultur|sanat) merkezi/ },
  { category: 'beach', tags: ATTRACTION, name: /plaj|beach/ },
  { category: 'park', tags: ATTRACTION, name: /(parki|korusu|bahcesi|bostani|goleti?|arboretumu)$/ },
  { category: 'bazaar', tags: ATTRACTION, name: BAZAAR_NAME },
  { category: 'viewpoint', tags: ATTRACTION, name: /\bteras|seyir|manzara|(tv|televizyon) kulesi/ },
  { category: 'historic', tags: ATTRACTION, name: MONUMENT_NAME },
  { category: 'historic', tags: ATTRACTION, name: HERITAGE_NAME },
  { category: 'historic', tags: ATTRACTION, withTags: DOCUMENTED },
];

const CATEGORY_RULES = [...VENUE_RULES, ...SIGHT_RULES, ...ATTRACTION_RULES];

/** The first matching rule decides. */
export function findCategory(facts: PlaceFacts): Category | undefined {
  return CATEGORY_RULES.find((rule) => matchesRule(facts, rule))?.category;
}
