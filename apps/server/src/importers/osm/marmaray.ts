import { createNameKey } from '@semt/domain';
import { distance } from 'fastest-levenshtein';

/** From west to east. Tags cannot tell the line's stations from those of the other railways that run beside it. */
const STATION_NAMES = `Halkalı, Mustafa Kemal, Küçükçekmece, Florya, Florya Akvaryum, Yeşilköy, Yeşilyurt, Ataköy,
  Bakırköy, Yenimahalle, Zeytinburnu, Kazlıçeşme, Yenikapı, Sirkeci, Üsküdar, Ayrılık Çeşmesi, Söğütlüçeşme, Feneryolu,
  Göztepe, Erenköy, Suadiye, Bostancı, Küçükyalı, İdealtepe, Süreyya Plajı, Maltepe, Cevizli, Atalar, Başak, Kartal,
  Yunus, Pendik, Kaynarca, Tersane, Güzelyalı, Aydıntepe, İçmeler, Tuzla, Çayırova, GTÜ-Fatih, Osmangazi, Darıca,
  Gebze`.split(/,\s+/);

/** Returns the official name for a railway station's `name`, which may have a typo or a second part after a hyphen. */
export function findMarmarayStation(name: string): string | undefined {
  const keys = [name, ...name.split('-')].map(createNameKey);
  return STATION_NAMES.find((stationName) => keys.some((key) => distance(key, createNameKey(stationName)) <= 1));
}
