import type { PhraseTable } from './concepts';

export const NEGATION_PHRASES: PhraseTable = {
  'lack:next': {
    en: `not, non, without, isnt, arent, less, wont be, shouldnt be, doesnt get|feel|have|serve, free of|from`,
  },
  'lack:previous': {
    tr: `olmayan*, olmadan, olmadığı, olmayacak, olmaksızın, değil, diil, içermeyen, bulunmayan, satmayan, sayılmayan`,
  },
  'refuse:next': {
    en: `no, nothing, nowhere, none, neither, never, except, excluding, exclude, avoid, avoiding, skip, skipping,
      minus, besides, anything|anywhere|everything|everywhere|whatever but, other|rather than,
      apart|aside|away|far from, instead of, outside of, escape, escaping,
      dont|doesnt really? want|wanna|fancy|include|add, dont|not feel|feeling like?, rather not, not in the mood,
      not looking|up for, leave out, steer|stay clear|out of, cant do|face|afford, forget`,
  },
  'refuse:previous': {
    tr: `olmasın, istemiyorum, olmaz, olmamalı, olmasa, olmamak, istemiy*, istemem, istemeyiz, istemez, istemed*,
      hariç, haricinde, harici, dışında*, dışı, yerine, uzak, uzakta, uzaklaş*, kaçmak, kaçabil*, kaçaca*, kaçıp, yok,
      hayır, deme, demeyin, çekmiy*, boşver, boş ver, geçelim, gitmeyelim, gitmeyeceğ*, yemeyelim, içmeyelim,
      girmeden, uğramadan, koyma, koymayın, ekleme, katma, içermesin, dahil etme*, kalsın, havamda değil*, ziyade`,
    en: `is|are out, off the table`,
  },
  'dislike:next': {
    en: `hate, hates, dislike, dislikes, detest, loathe, despise,
      dont|doesnt|never really|much? like|liked|enjoy|enjoyed, dont|doesnt|cant|never eat|drink, dont do,
      dont care for, cant|cannot stand|bear|handle|stomach, no fan of, not really? a big|huge? fan,
      not really|that? into|keen|fond|interested, not big on, no interest in, no more,
      tired|sick|bored|enough of|with|by, fed up, done with, im so? over, had? enough, allergic,
      allergy|intolerant to, dont|never|stop|quit ever? show*|suggest*|recommend*|send*|offer*|give|giving|take|put*,
      dont|never ever? want to see, hide, block, remove, blacklist, ban, filter out, i always? avoid, never go`,
  },
  'dislike:previous': {
    tr: `sevmiyorum, sevmiy*, sevmem, sevmez*, sevmey*, sevmed*, sevemi*, sevemed*, hoşlanm*, hoşuma gitm*, hoşlaşm*,
      haz etm*|alm*, hazzetm*, beğenmiy*, beğenme*, nefret*, tiksin*, iğren*, bıktı*, bıkkın*, usandı*, sıkılırım,
      sıkıcı, sıkıyor, sıktı, baydı, bayıyor, gına, bunalt*, alerji*, dokunuyor, katlanam*, dayanam*, tahammül*,
      çekemi*, çekemem, çekilmiyor, gelemiyorum, bana|bize göre değil*,
      tarzım|benlik|hayranı|meraklısı|insanı|fanı değil*, aram hiç|pek? yok, aram hiç|pek? iyi değil*, işim olmaz|yok,
      ilgimi hiç|pek? çekm*, ilgilenm*, ilgim yok, sarmıyor, sarmaz, açmıyor, hitap etm*, keyif alm*, rahatsız,
      gösterme, göstermeyin|göstermeyi, göstermes*, önerme, önermey*, önermes*, çıkarma, çıkarmayın, çıkmasın,
      getirme, sunma, tavsiye etme*, görmek|önermeni|önerisi istem*, yemem, yemiyor*, yemiyom, yemez, yemeyen,
      yiyemi*, yiyemem, içmem, içmiyor*, kullanmıy*, kullanmam, tüketm*, tercih etm*, gitmem, engelle, gizle,
      uzak tut*|dururum, midemi bulandır*, gıcık, soğudu*, adımımı|ayak atmam|basmam,
      listeden|önerilerden|önerilerinden çıkar*|kaldır*|sil*`,
    en: `not|isnt|arent really|just? my thing|scene|style|vibe, not|isnt|arent really? my cup of tea,
      not|isnt|arent for me, allergy, allergies, intolerance,
      bore|bores|annoy|annoys|stress|stresses|disgust|disgusts me, is|are so? boring|overrated|awful|gross|disgusting,
      suck, sucks, never again, make|makes me sick|anxious, out of my suggestions|recommendations, boring, overrated`,
  },
  'unimportant:next': {
    en: `dont really? care|mind|need, no need, doesnt|dont have|need to, neednt,
      not necessarily|fussed|bothered|worried|picky, regardless of, no matter, never mind, with or without,
      no preference, doesnt matter if|whether, even if, not only|just`,
  },
  'unimportant:previous': {
    tr: `önemli|şart|mühim|sorun|problem|dert|gerekli|lazım|zorunlu|zorunda|umurumda|sıkıntı değil*|diil, önemsiz,
      önemi yok, fark etmez|etmiyor, farketmez, gerek|lüzum|ihtiyacım|ihtiyacımız yok, gerekmez, gerekmiyor,
      olmasa|olsa da|bile olur?, olmasada olur?, olsun olmasın, aramıyor*,
      sorunum*|sorunu|sınırı*|kısıtı*|derdim*|sıkıntı* yok`,
    en: `doesnt|dont really? matter, not|isnt|arent important|necessary|needed|required|essential,
      is|are optional|irrelevant, not|isnt a|an must|issue|problem|priority|concern, no object|issue`,
  },
  'past:next': {
    tr: `dün, geçen gün|hafta|sefer, geçenlerde`,
    en: `already, yesterday, last night|time|week, had, ate, went, visited, drank, saw, weve|ive seen|done, we|i did,
      just finished|left|did, used to`,
  },
  'past:previous': {
    tr: `yedim, yedik, yemiştik, yemiştim, içtim, içtik, gittim, gittik, gitmiştik, gitmiştim, gezdim, gezdik, gördüm,
      gördük, yaptım, yaptık, ettim, ettik, denedim, denedik, çıktım, çıktık, bitirdi*, bitti, hallett*, doydu*`,
  },
};
