import { getPlaceKind, isOpenLate, VENUE_CATEGORIES, type OpeningPeriod, type VibeTag } from '@semt/domain';

import { DOCUMENTED, listMatchingKeys, type PlaceFacts, type Rule } from './rules';

const BOOK_CAFE: Rule = { categories: ['cafe'], name: /\bkita[bp]|\bbooks?\b|kutuphane|\bsahaf/ };

const VIBE_TAG_RULES: Record<VibeTag, Rule[]> = {
  quiet: [
    BOOK_CAFE,
    { categories: ['park'], tags: { leisure: ['garden', 'nature_reserve'] } },
    { categories: ['park'], name: /\bkorusu\b/ },
    { description: /\b(sessiz|sakin|huzurlu)\b/ },
  ],
  lively: [
    { tags: { amenity: ['pub', 'nightclub'], tourism: ['theme_park'], live_music: ['yes'] } },
    { categories: ['bazaar'] },
    { categories: VENUE_CATEGORIES, name: /meyhane|canli muzik|karaoke/ },
    { description: /canli muzik (mevcuttur|vardir|yapilmaktadir)/ },
  ],
  view: [
    { categories: ['viewpoint'] },
    {
      tags: {
        tourism: ['viewpoint'],
        'tower:type': ['observation'],
        outdoor_seating: ['roof'],
        location: ['roof', 'rooftop'],
      },
    },
    { categories: ['park'], name: /\bsahil/ },
    { name: /manzara|\bseyir\b|\bview\b/ },
    { categories: VENUE_CATEGORIES, name: /\broof|\bteras\b|\bterrace\b|panoram/ },
    { description: /manzara(li|si|ya)/ },
  ],
  work_friendly: [
    BOOK_CAFE,
    { categories: ['cafe'], tags: { internet_access: ['wlan', 'wifi', 'yes'], office: ['coworking'] } },
  ],
  romantic: [
    { name: /\bgun ?batimi|\bsunset\b|\bgul bahcesi/ },
    { categories: ['restaurant', 'bar'], name: /\bsarap|\bwine\b/ },
    { tags: { cuisine: ['fine_dining'] } },
  ],
  family_friendly: [
    { tags: { kids_area: '*', highchair: '*', changing_table: ['yes'] } },
    { tags: { tourism: ['zoo', 'aquarium', 'theme_park', 'picnic_site'], museum: ['science', 'children', 'toy'] } },
    { name: /\b(aile|cocuk|oyuncak|piknik|mesire)\b/ },
  ],
  historic_atmosphere: [
    { categories: ['historic'] },
    { categories: ['bazaar'], tags: DOCUMENTED, exceptTags: { shop: ['mall'] } },
    { tags: { historic: '*', heritage: '*', museum: ['history', 'archaeological'] } },
    { categories: ['museum'], name: /sarayi|kasri|kosku|sarnici|arkeoloji/ },
    { name: /^tarihi\b/ },
  ],
  nature: [{ categories: ['park', 'beach'], exceptTags: { tourism: ['theme_park'] } }],
  artsy: [{ categories: ['gallery'] }, { tags: { museum: ['art'] } }, { name: /\b(sanat(lari)?|art|resim)\b/ }],
  budget: [
    { categories: ['museum', 'gallery', 'historic', 'beach'], tags: { fee: ['no'] } },
    {
      categories: VENUE_CATEGORIES,
      name: /(esnaf|kent|halk) lokantasi|ev yemek|\bbufe|\bcay (ocagi|evi)|sosyal tesis|cig ?kofte|pilavci|\bdurum|\bsimit|borek/,
    },
  ],
  local: [
    { tags: { cuisine: ['regional', 'local'] }, exceptTags: { brand: '*' } },
    {
      categories: VENUE_CATEGORIES,
      name: /\besnaf|ev yemek|lokantasi|meyhane|ocakbasi|kiraathane|\bcay (bahcesi|ocagi|evi)/,
    },
    { categories: ['bazaar'], name: /\bpazar/ },
  ],
  late_night: [{ tags: { amenity: ['nightclub'] } }],
};

export function listVibeTags(facts: Required<PlaceFacts>, hours: OpeningPeriod[]): VibeTag[] {
  const vibeTags = new Set(listMatchingKeys(facts, VIBE_TAG_RULES));
  if (getPlaceKind(facts.category) === 'venue' && hours.some(isOpenLate)) {
    vibeTags.add('late_night');
  }
  return [...vibeTags];
}
