import type { Amenity, Category, Locale } from '@semt/domain';

interface ReasonWording {
  amenity: Record<Amenity, string>;
  /** The category as the object of `describeAffinity`'s sentence. */
  categoryPlural: Record<Category, string>;
  describeAffinity(categoryPlural: string, isStrong: boolean): string;
}

export const REASON_WORDING: Record<Locale, ReasonWording> = {
  tr: {
    amenity: {
      wifi: 'Wi-Fi var',
      parking: 'otoparkı var',
      valet: 'valesi var',
      outdoor_seating: 'açık alanı var',
      wheelchair: 'engelsiz erişimi var',
      card_payment: 'kart geçiyor',
      pets: 'evcil hayvan dostu',
    },
    categoryPlural: {
      cafe: 'kafeleri',
      restaurant: 'restoranları',
      bar: 'barları',
      dessert: 'tatlıcıları',
      museum: 'müzeleri',
      gallery: 'galerileri',
      historic: 'tarihi yapıları',
      park: 'parkları',
      beach: 'plajları',
      viewpoint: 'seyir noktalarını',
      bazaar: 'çarşıları',
    },
    describeAffinity: (categoryPlural, isStrong) =>
      isStrong ? `${categoryPlural} sık tercih ediyorsun` : `${categoryPlural} daha önce de tercih ettin`,
  },
  en: {
    amenity: {
      wifi: 'has Wi-Fi',
      parking: 'has parking',
      valet: 'has valet parking',
      outdoor_seating: 'has outdoor seating',
      wheelchair: 'wheelchair accessible',
      card_payment: 'takes cards',
      pets: 'pets welcome',
    },
    categoryPlural: {
      cafe: 'cafés',
      restaurant: 'restaurants',
      bar: 'bars',
      dessert: 'dessert shops',
      museum: 'museums',
      gallery: 'galleries',
      historic: 'historic sites',
      park: 'parks',
      beach: 'beaches',
      viewpoint: 'viewpoints',
      bazaar: 'bazaars',
    },
    describeAffinity: (categoryPlural, isStrong) =>
      isStrong ? `you often pick ${categoryPlural}` : `you have picked ${categoryPlural} before`,
  },
};
