import type { PhraseTable } from './concepts';

export const FUNCTION_WORD_PHRASES: PhraseTable = {
  'link:and': { tr: `ve, ile, hem`, en: `and, plus, n, as well as` },
  'link:or': { tr: `veya, ya da, yada, veyahut, yahut, ne de`, en: `or, nor` },
  boundary: {
    tr: `ama, fakat, ancak, lakin, yalnız, çünkü, sadece, yeter ki, o yüzden, onun yerine`,
    en: `but, though, although, however, because, cause, since, so, only, maybe, perhaps, preferably, ideally`,
  },
  preposition: {
    tr: `için, olan, olarak`,
    en: `in, at, on, with, for, to, from, of, that, thats, about, within, serving`,
  },
  // A cue's scope passes over these.
  filler: {
    tr: `bir, bi, bu, şu, o, ben, bana, beni, benim, biz, bize, bizim, sen, da, de, ki, mı, mi, mu, mısın, misin, musun, ya, ne,
      çok, fazla, aşırı, pek, hiç, en, biraz, az, öyle, böyle, şöyle, kadar, gibi, falan, filan, vs, tarzı, tarz, usulü, şey*, bişey*, bişi*,
      birşey*, her, herhangi, hiçbir, tüm, bütün, kesinlikle, gerçekten, cidden, hele, özellikle, mümkünse, lütfen, ltf, acaba, yani,
      işte, hadi, bari, yine, gene, zaten, valla, abi, abla, kanka, knk, hocam, aga, karşı, karşıma, iyi, güzel, var,
      hemen, acil, gitmek, gitmeyi, gitmekten, gitmeye, gezmek, gezmeyi, gezmekten, görmek, görmekten, oturmak, oturmayı, yapmak,
      yapmayı, olması, olmasına, olmasını, olup olmaması, olduğu, dolu, ediyorum, ederim, merhaba*, selam*, slm, mrb, teşekkür*, sağol*,
      günaydın, iyi akşamlar|günler|geceler, ne|her|bu|o tur, önerilerden, önerilerde, önerilerinde*, önerilerim*, öneriyorsun, önerdiğin*`,
    en: `a, an, the, any, some, this, these, those, i, im, ive, id, me, my, we, us, our, you, your, it, its, they, them, is, are, am, be,
      being, do, does, can, could, will, would, should, have, has, get, gets, got, go, going, see, seeing, visit, visiting, too, very,
      really, super, overly, crazy, insanely, much, many, all, such, just, pretty, bit, kind|kinds|sort|type|types of, like,
      full of, lots|lot of, something, anything, thing, things, stuff, one, option, options, please, pls, plz, good, nice, best, great,
      decent, top, honestly, absolutely, totally, definitely, what, whats, there, here, hi, hello, hey, thanks,
      thank you, ok, okay, yo, bro, if, as, style, good morning|afternoon|evening|night, my|your|future|from|in suggestions|recommendations|recs, tbh, lol`,
  },
  // These resemble or contain a vocabulary phrase or an area's name, but mean something else.
  commonWord: {
    tr: `istanbul*, karşıda, boğaz*, haliç*, merkez*, şehir*, şehr*, kuzey*, güney*, doğu, doğuda*,
      doğusu*, batı, batıda*, batısı*, deniz*, iskele*, meydan*, cadde, caddesi*, sokak*, mahallesi*, semti*, bölge, bölgesi*, bölgede*,
      ev, eve, evde, evim*, ofis*, okul*, orta, ortalama, makul, orta bütçe*|fiyat*, lüks, şık, yeni, yerel, yıldız*, salaş, samimi,
      doğum gün*, arkadaş*, sevgili*, eşim*, annem*, babam*, kalabalık bir? grup*|grub*|ekip*|ekib*|aile*|arkadaş*, kalabalığız,
      yoğun bir gün*|hafta*, tatlı bir|bi, tatlı mı tatlı, son|yeni moda, moda olan|haftası|tasarım*|trend*|dergi*|ne,
      çalışma saat*, açık fikirli|renk*|sözlü, açıkçası, yakın zaman*|arkadaş*|dost*, evde yemek|internet|kahve yok|bitti, iş çıkışı,
      kalem*, kalite*, parça*, mantık*, yarım, dönerken, sanal, hesap*, kişi*, fiyat*, rezervasyon*, masa*, bilmiyor*, değil mi*,
      fena|emin değil*, tarihinde, tarihli, tarihleri*, adam*, kardeş*, karım*, karısı*, tatil*, tatlım, takım*, şirket*, kalmış*, harbi, harbiden, balon*, sular, koruma*, kulübe, bariz, durumu*, durumda*, duruma, acil|son durum, durum ne*, dönerim, döneriz, hareket, hareketi*, ağırlık*, sakınca*, sakinleş*, çocukken, çocukluğ*, esnasında, orada, evlen*, araba*, bebeği|bebeğin, kalmamış, takdim, kötü*, kalamam, başla*, bağla*, kanada, perişan, durumlar*, sırlar*, otelim*, oteldeyi*, otelden, uçağım*, uçuşum*, trenim*, metrodan, vapurdan, metroyla, vapurla, ne çok? pahalı|ucuz ne de? çok? pahalı|ucuz`,
    en: `bosphorus, golden horn, centre, center, downtown, city, town, area, sea, water, square,
      street, pier, home, house, office, north, south, east, west, local, cosy, cozy, fancy, luxury, moderate, moderately, reasonable,
      reasonably, mid range|priced|budget, big|high|unlimited budget, after|before|from|near|at|my|off work, work colleagues|friends|mates|trip,
      family run|owned, gluten|smoke|sugar|dairy|alcohol|nut|lactose|feel|im|am|are|were free, free time|day|afternoon|evening|morning|hours,
      open to|minded, close friend|friends, old friend|friends, running|im late, big|large crowd, busy day|week,
      not sure|bad, no idea|clue|problem|rush, dont know, never been|tried|had, havent had|been|tried,
      lovely, likely, lately, launch, bench, party, friend, friends, people, price, prices, my|speak|speaks|learn|learning turkish, faith, started, starting, starring, packing, bunch, groove, markers, broken, petite, extensive, printing, pointing, closely, disable, hoping, bare, anti, meta, martin, santa, tears, resident, prize, marked, marker, buffer, branch, branches, packet, civil, roster, retrieve*, assure, carb, manga, iceland, my|our hotel|hostel|airbnb|flight|train|ferry, from the hotel|airport, neither|not too? cheap|expensive nor|or|not too? cheap|expensive, not|nothing too? fancy|special`,
  },
};
