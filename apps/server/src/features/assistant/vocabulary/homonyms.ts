import type { PhraseTable } from './concepts';

export const HOMONYM_PHRASES: PhraseTable = {
  'homonym:eat': {
    tr: `yemek, yemelik, yemeye, yemeyi, yiyece*, yiyebil*, yiyel*, yiyey*, yiyip, yiycek, yicek, yesek, yesem, yenir,
      yenecek, yenil*, yenebil*, yerim!, yeriz, yemeli, atıştır*, mutfak, lezzetler`,
    en: `eat, eating, food, foodie, meal, bite, grub, snack, cuisine, dish`,
  },
  'homonym:drink': {
    tr: `içmek, içmeye, içmeyi, içmelik, içece*, içebil*, içel*, içey*, içip, içsek, içsem, içilir, içilecek,
      içilebil*`,
    en: `drink!, drinking`,
  },
  'homonym:garden': { tr: `bahçe`, en: `garden!` },
  'homonym:outdoors': { tr: `açık hava|alan, açıkhava, temiz hava`, en: `outdoor, outside, open|fresh air` },
  'homonym:historic': { tr: `tarih, tarihsel, osmanlı`, en: `historic, historical, history, ancient, ottoman` },
  'homonym:old': { tr: `eski!`, en: `old, oldest, vintage` },
  'homonym:art': { tr: `sanat, tablolar`, en: `art, artwork, painting` },
  'homonym:open': { tr: `açık!, açıktır, açıksa`, en: `open!` },
  'homonym:close': { tr: `yakın!, uzak|uzakta olmayan|olmasın`, en: `close!, not too? far` },
  'homonym:quite': { en: `quite!` },
  'homonym:bored': { tr: `sıkıldı*, sıkılıyor*, bunaldı*, bunalıyor*` },
  'homonym:skipOrMoveOn': { tr: `geçelim!` },
  'homonym:pastaOrCake': { tr: `pasta` },
  'homonym:suitable': { tr: `uygun` },
  'homonym:marketOrSunday': { tr: `pazar!, pazarları!` },
  'homonym:neighbourhood': { tr: `mahalle!, semt!`, en: `neighbourhood!, neighborhood!` },
  'homonym:turkish': { tr: `türk!, yöresel`, en: `turkish, anatolian` },
  'homonym:italian': { tr: `italyan`, en: `italian` },
  'homonym:asian': {
    tr: `asya, çin, japon, kore, tayland, tay!, vietnam, endonezya, malezya, singapur, kanton, uygur`,
    en: `asian, chinese, japanese, korean, thai, vietnamese, indonesian, malaysian, singaporean, cantonese, sichuan,
      szechuan, taiwanese, filipino, oriental`,
  },
  'homonym:foreign': {
    tr: `hint, meksika, fransız, ispanyol, yunan, lübnan, arap!, suriye, iran, gürcü, rus, ingiliz, amerikan, akdeniz`,
    en: `indian, mexican, french, spanish, greek, lebanese, arabic, syrian, persian, georgian, russian, british,
      american, mediterranean, middle eastern, ethiopian, moroccan, brazilian`,
  },
};

/** Spellings that would fold onto an unrelated word: sakın (never) onto sakin (calm), tür (kind) onto tur (tour). */
export const ACCENT_HOMONYM = /^(sakın|camı|ölür|dişi|tür(ü\p{L}*|[dl]\p{L}+|e)?)$/u;
