import type { Amenity } from '@semt/domain';

import { listMatchingKeys, type PlaceFacts, type Rule } from './rules';

const CARD_KINDS = ['cards', 'credit_cards', 'debit_cards', 'visa', 'mastercard', 'contactless'];

/** Valet parking has no established tag, so mappers state it in the description, in a few set phrases. */
const AMENITY_RULES: Record<Amenity, Rule[]> = {
  wifi: [{ tags: { internet_access: ['wlan', 'wifi', 'yes'] } }],
  parking: [{ tags: { parking: '*' } }, { description: /otoparki? (mevcuttur|vardir|bulunmaktadir)/ }],
  valet: [
    { tags: { valet: ['yes'], valet_parking: ['yes'], 'parking:valet': ['yes'] } },
    { description: /\bvale (hizmeti )?(mevcuttur|vardir|bulunmaktadir|verilmektedir)/ },
  ],
  outdoor_seating: [{ tags: { outdoor_seating: '*', amenity: ['biergarten'] } }],
  wheelchair: [{ tags: { wheelchair: ['yes', 'designated'] } }],
  card_payment: CARD_KINDS.map((kind) => ({ tags: { [`payment:${kind}`]: ['yes', 'only'] } })),
  pets: [
    { tags: { dog: ['yes', 'leashed', 'unleashed'], pets: ['yes'] } },
    { description: /evcil hayvan(lara izin verilir| dostu(dur| bir))/ },
  ],
};

export function listAmenities(facts: PlaceFacts): Amenity[] {
  return listMatchingKeys(facts, AMENITY_RULES);
}
