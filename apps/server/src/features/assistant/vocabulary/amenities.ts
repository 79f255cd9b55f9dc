import type { PhraseTable } from './concepts';

export const AMENITY_PHRASES: PhraseTable = {
  'amenity:wifi': {
    tr: `ücretsiz|bedava? wifi|internet|vayfay|kablosuz, ücretsiz|bedava? wi fi*`,
    en: `free? wifi|internet|wireless|wlan, free wi fi, good|fast|stable connection`,
  },
  'amenity:parking': {
    tr: `ücretsiz|bedava? otopark, oto park, ücretsiz|bedava? park! yeri!|yerli|yerleri|alanı|imkan|olanak,
      park! et*|ed*|kolay*, ücretsiz park!, park!|otopark sorunu|derdi|problemi|sıkıntısı olma*|yaşama*|çekme*?,
      park! yeri sorunu|derdi olma*?, araba|araç bırak*|koy*|çek*|park, araba|araç için yer`,
    en: `free? parking, car park, carpark, to|can|could|easily park!, can i|we park!, park|leave the|my|our|a car`,
  },
  'amenity:valet': { tr: `ücretsiz? vale, vale park`, en: `free? valet parking?` },
  'amenity:outdoor_seating': {
    tr: `teras, bahçeli, bahçesi de? olan|olsun|var|bulunan, bahçede otur*, dışarıda|dışarda|açıkta otur*|masa|yer,
      dış mekan|alan|oturma, avlu, balkon, veranda, açık havada|alanda otur*, açık alanı|alanlı|oturma`,
    en: `terrace, patio, courtyard, balcony, al fresco, alfresco, with|has a nice|big|small|little|lovely? garden,
      outdoor|outside|garden|pavement|sidewalk seating|seat|table|area,
      sit|sitting|seating|table|seat outside|outdoors`,
  },
  'amenity:wheelchair': {
    tr: `tekerlekli|akülü sandalye, engelli, engelsiz, rampa, basamaksız, merdivensiz, erişilebilir, düz ayak,
      düzayak, merdiven|basamak olma*|çıkam*|yok`,
    en: `wheelchair, wheel chair, step|barrier|stair free, stepfree, disabled, disability, handicap, handicapped,
      accessible, accessibility, ramp, no|without steps|stairs, mobility, cant do|climb|manage stairs|steps`,
  },
  'amenity:card_payment': {
    tr: `kart, kredi|banka kart, temassız, pos!, nakitsiz, nakit|nakdim yok|taşım*`,
    en: `card, credit|debit card, contactless, cashless, mastercard, amex, apple|google pay, take|accept visa,
      no cash, not cash only, dont have|carry any? cash`,
  },
  'amenity:pets': {
    tr: `köpek, kedim, kediyle, evcil hayvan?, hayvan dostu|kabul|sever, pati, patili dost, pet, can dost, tüylü dost`,
    en: `pet, dog, doggo, doggy, puppy, pup, pooch, my|our cat, cats allowed, animal friendly|allowed, furry friend,
      four legged, labrador, retriever`,
  },
  'flag:nearby': {
    tr: `yakınım, yakınımız, yakında, yakınlarda, yakınlarım, yakından, en yakın,
      bana|bize|buraya|konumuma en|çok? yakın, buralarda, buralar, civarda, civarım,
      bu civar|çevre|bölge|semt|mahalle|taraf, çevrede, çevrem, etrafta, etrafım, bölgem, mahallem, semtim,
      yürüme|yürüyüş mesafe, yürüyerek gid*|ulaş*, bulunduğum, olduğum yer, konumum, dibimde, iki adım,
      1|bir km|kilometre, 100|200|250|300|400|500|600|700|800|1000 metre|m, 500m, 1km, uzağa gitme*`,
    en: `nearby, near by, nearest, closest, near|neer|nr|around me|us|here, close by, closeby,
      close|next to me|us|here, round here, in|around this|my|our local? area|neighbourhood|neighborhood|vicinity,
      in the vicinity|neighbourhood|neighborhood, walking distance, short walk, minute|min walk, around the corner,
      my current? location, where i am, 1|one|a km|kilometre|kilometer|mile,
      100|200|250|300|400|500|600|700|800 meter|metre, not too? far from here|me, few blocks`,
  },
  'flag:closer': { tr: `daha yakın, bunlar çok? uzak`, en: `closer, nearer, too far` },
  'flag:asianShore': { tr: `anadolu|asya yaka*|taraf*`, en: `asian|anatolian side|shore` },
  'flag:europeanShore': { tr: `avrupa yaka*|taraf*`, en: `european side|shore` },
  'flag:openNow': {
    tr: `şimdi|şuan|şuanda|hala|halen açık, şu an|anda açık, bu saatte açık, kapanmamış`,
    en: `open right? now, open rn|atm, still|currently open, open at the|this moment|hour|time, not closed`,
  },
};
