import type { PhraseTable } from './concepts';

function splitNames(names: string): string[] {
  return names.split(/,\s+/);
}

export const DISTRICT_NAMES = splitNames(`Adalar, Arnavutköy, Ataşehir, Avcılar, Bağcılar, Bahçelievler, Bakırköy,
  Başakşehir, Bayrampaşa, Beşiktaş, Beykoz, Beylikdüzü, Beyoğlu, Büyükçekmece, Çatalca, Çekmeköy, Esenler, Esenyurt,
  Eyüpsultan, Fatih, Gaziosmanpaşa, Güngören, Kadıköy, Kağıthane, Kartal, Küçükçekmece, Maltepe, Pendik, Sancaktepe,
  Sarıyer, Silivri, Sultanbeyli, Sultangazi, Şile, Şişli, Tuzla, Ümraniye, Üsküdar, Zeytinburnu`);

const QUARTER_NAMES = splitNames(`Acıbadem, Ağva, Akaretler, Aksaray, Alibeyköy, Altunizade, Anadolu Hisarı,
  Anadolu Kavağı, Asmalımescit, Ataköy, Bahariye, Bahçeşehir, Balat, Baltalimanı, Bebek, Beyazıt, Beylerbeyi, Bomonti,
  Bostancı, Burgazada, Büyükada, Caddebostan, Cihangir, Çamlıca, Çemberlitaş, Çengelköy, Çukurcuma, Eminönü, Emirgan,
  Erenköy, Etiler, Fener, Fenerbahçe, Feriköy, Florya, Galata, Gayrettepe, Göztepe, Gümüşsuyu, Harbiye, Hasköy,
  Heybeliada, İstinye, Kabataş, Kalamış, Kandilli, Kanlıca, Karaköy, Kasımpaşa, Kemerburgaz, Kınalıada, Kilyos,
  Koşuyolu, Kozyatağı, Kumkapı, Kurtuluş, Kuruçeşme, Kuzguncuk, Levent, Maçka, Maslak, Mecidiyeköy, Moda, Nişantaşı,
  Ortaköy, Polonezköy, Rumeli Hisarı, Rumeli Kavağı, Salacak, Samatya, Sirkeci, Suadiye, Sultanahmet, Süleymaniye,
  Sütlüce, Şişhane, Taksim, Tarabya, Teşvikiye, Tophane, Vefa, Yeldeğirmeni, Yenikapı, Yeniköy, Yeşilköy, Zekeriyaköy`);

const OTHER_NAMES: Record<string, string> = {
  Adalar: `prince|princes|princess island|islands, prens adaları, the islands`,
  Asmalımescit: `asmalı mescit?`,
  Beyoğlu: `pera, istiklal`,
  Burgazada: `burgaz ada`,
  Büyükada: `büyük ada, prinkipo`,
  Eyüpsultan: `eyüp sultan?`,
  Fatih: `tarihi yarımada, historic|historical peninsula, old city|town`,
  Heybeliada: `heybeli ada?`,
  Kadıköy: `kadı köy, chalcedon, bağdat cadde`,
  Sultanahmet: `sultan ahmet|ahmed`,
  Üsküdar: `scutari`,
};

/** These areas are recognised with a typo, without a preposition and before any import. Others come from the database. */
export const AREA_PHRASES: PhraseTable = Object.fromEntries(
  [...DISTRICT_NAMES, ...QUARTER_NAMES].map((name) => [
    `area:${name}`,
    { tr: [name, name.replace(' ', ''), OTHER_NAMES[name] ?? name].join(', ') },
  ]),
);

/** Sights whose names have no category word, or one that is not a request for that category. */
export const LANDMARK_PHRASES: PhraseTable = {
  landmark: {
    tr: `ayasofya, aya sofya, kız kulesi, galataport, miniatürk, pierre|piyer loti, istanbul modern!, topkapı saray`,
    en: `hagia|haghia|aya sophia|sofia, maidens tower, topkapi palace`,
  },
};
