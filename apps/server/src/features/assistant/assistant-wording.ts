import type { Locale } from '@semt/domain';

interface AssistantWording {
  allMatch: string;
  noSpeciality: string;
  morePlaces: string;
  noMorePlaces: string;
  noPlaces: string;
  noAccessiblePlaces: string;
  locationOff: string;
  routeOffer: string;
  unsavedDislike: string;
  outOfScope: string;
  exampleRequests: string[];
  openNow: string;
  describeSomeMatch(labels: string): string;
  describeNoneMatch(labels: string): string;
  /** `origin` is null for the user's own position. */
  describeWiderCircle(origin: string | null, kilometers: number): string;
  describeWholeCity(origin: string | null): string;
  describeSavedDislike(labels: string): string;
}

export const ASSISTANT_WORDING: Record<Locale, AssistantWording> = {
  tr: {
    allMatch: 'İşte senin için seçtiklerim.',
    noSpeciality: 'Tam aradığını bulamadım ama bunlar da işini görebilir.',
    morePlaces: 'Bunlara da göz at.',
    noMorePlaces: 'Bu istek için önerilerim bu kadar. Başka bir semt ya da tür deneyebilirsin.',
    noPlaces: 'Buna uyan bir yer bulamadım. Başka bir tür dene ya da koşullardan birini çıkar.',
    noAccessiblePlaces: 'Buna uyan ve engelsiz erişimi olduğu bilinen bir yer bulamadım. Başka bir tür deneyebilirsin.',
    locationOff: 'Konumunu göremediğim için yakınlığa göre sıralayamadım.',
    routeOffer: 'Günü ve başlangıç saatini seç, rotanı hazırlayayım. İstersen önce bunlardan ekleyebilirsin.',
    unsavedDislike:
      'Anladım ama yerleri buna göre ayıramıyorum. Bir türü, mutfağı, ortamı ya da semti gizleyebilirim: “bar sevmiyorum” gibi.',
    outOfScope: 'İstanbul’da gidecek yer bulmana ve gününü planlamana yardım edebilirim. Şunlardan birini dene:',
    exampleRequests: ['Kadıköy’de çalışmalık sakin bir kafe', 'Yakınımda açık bir kebapçı', 'Balat’ta bir gün planla'],
    openNow: 'Şu an açık',
    describeSomeMatch: (labels) => `Tam uyanları başa koydum. Diğerlerinde “${labels}” bilgisi eksik.`,
    describeNoneMatch: (labels) => `Tam uyan bir yer bulamadım; en çok uyanlar bunlar ama “${labels}” bilgisi eksik.`,
    describeWiderCircle: (origin, kilometers) =>
      `${origin ? `${origin} tarafında` : 'Hemen yakınında'} bulamayınca aramayı ${kilometers} km’ye genişlettim.`,
    describeWholeCity: (origin) => `${origin ? `${origin} tarafında` : 'Yakınında'} bulamayınca tüm İstanbul’a baktım.`,
    describeSavedDislike: (labels) => `Tamam, “${labels}” artık önerilerimde olmayacak.`,
  },
  en: {
    allMatch: 'Here’s what I picked for you.',
    noSpeciality: 'I couldn’t confirm a place for exactly that, so here are similar ones.',
    morePlaces: 'Have a look at these too.',
    noMorePlaces: 'That’s all I have for this request. Try another area or kind of place.',
    noPlaces: 'I couldn’t find a place like that. Try another kind of place, or drop a condition.',
    noAccessiblePlaces:
      'I couldn’t find a place like that with confirmed wheelchair access. Try another kind of place.',
    locationOff: 'I can’t see your location, so these aren’t sorted by distance.',
    routeOffer: 'Pick a day and a start time and I’ll plan your route. You can add any of these first.',
    unsavedDislike:
      'I understand, but I can’t tell places apart by that. I can hide a kind of place, a cuisine, a vibe or an area: try “I don’t like bars”.',
    outOfScope: 'I can help you find a place in Istanbul or plan your day. Try one of these:',
    exampleRequests: ['A quiet café to work in Kadıköy', 'Kebab near me, open now', 'Plan a day in Balat'],
    openNow: 'Open now',
    describeSomeMatch: (labels) => `The best matches come first. For the rest, I couldn’t confirm “${labels}”.`,
    describeNoneMatch: (labels) => `Nothing matches fully, but these come closest. I couldn’t confirm “${labels}”.`,
    describeWiderCircle: (origin, kilometers) =>
      `I found none right around ${origin ?? 'you'}, so I widened the search to ${kilometers} km.`,
    describeWholeCity: (origin) => `I found none around ${origin ?? 'you'}, so I searched all of Istanbul.`,
    describeSavedDislike: (labels) => `Got it. I’ll leave “${labels}” out of my suggestions.`,
  },
};
