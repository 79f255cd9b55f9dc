import { VENUE_CATEGORIES } from '@semt/domain';

import { DOCUMENTED, listMatchingKeys, type PlaceFacts, type Rule } from './rules';

const BUILDING_NAME = /turbe|cesme|kule|kapi|kemer|sarnic|kulliye|saray|kosk|kasr|tekke|medrese|hamam|kilise|cami/;

/** The keys are the causes that the summary prints. */
const EXCLUSION_RULES: Record<string, Rule[]> = {
  closed: [{ tags: { disused: ['yes'] }, exceptTags: { historic: '*' } }, { name: /\b(kapandi|closed)$/ }],
  'not open to the public': [
    { tags: { access: ['private', 'no', 'permit', 'students'], 'garden:type': ['residential', 'school', 'private'] } },
    { categories: VENUE_CATEGORIES, name: /\b(kantini?|yemekhane(si)?|catering|(polis|ordu) ?evi)\b/ },
    { categories: ['viewpoint'], name: /\bh?otel\b/ },
    { categories: ['park'], name: /\b(sitesi|konaklari|anaokulu|kursu|(okul|hobi) bahce(si|leri))$/ },
  ],
  'military structure': [{ tags: { military: ['bunker'], building: ['bunker'] } }, { name: /^korugan\b/ }],
  'exhibit or minor memorial': [
    { tags: { historic: ['aircraft', 'locomotive', 'railway_car', 'cannon', 'vehicle', 'tank'] } },
    {
      categories: ['historic'],
      tags: { historic: ['memorial', 'monument'] },
      exceptTags: DOCUMENTED,
      exceptName: BUILDING_NAME,
    },
    { categories: ['historic'], name: /\b(heykeli|bustu|aniti|statue)$/, exceptTags: DOCUMENTED },
  ],
  'bread kiosk or food shop': [
    { name: /\bhalk ekme[kg]|^ihe\b/ },
    { categories: ['dessert'], name: /ekme[kg]|lavas|yufka|kuruyemis/, exceptName: /pasta|tatli|[ck]afe/ },
    { categories: VENUE_CATEGORIES, name: /\b(satis magazasi|fabrika satis|tekel bayii?|internet [ck]afe)\b/ },
  ],
  'generic name': [
    {
      name: /^((cocuk|oyun) )?parki?$|^(plaj|beach|[ck]afe|restaurant|restoran|lokanta|bufe|firin|cesme|sarnic|tumulus|piknik alani)$/,
    },
    { categories: ['viewpoint'], name: /^(best|nice|city|view|overlook|terrace)\b/ },
    { categories: ['park'], name: /\b(otopark|sahasi|spor tesisi|muhtarlik)$/ },
  ],
};

/** Returns why nobody would plan a visit to the element, or undefined for a destination. */
export function findExclusionCause(facts: PlaceFacts): string | undefined {
  return /^(closed|off)$/i.test(facts.tags.opening_hours ?? '')
    ? 'closed'
    : listMatchingKeys(facts, EXCLUSION_RULES)[0];
}
