import type { PhraseTable } from './concepts';

export const REQUEST_PHRASES: PhraseTable = {
  placeNoun: {
    tr: `yer, yeri, yere, yerde, yerden, yerler*, biyer*, biryer*, mekan*, ortam*, nokta*, adres, adresler*, köşe`,
    en: `place, places, spot, spots, somewhere, someplace, anywhere, venue, venues, joint, joints, hangout, hangouts,
      corner`,
  },
  'request:outing': {
    tr: `nereye, nerelere, nereleri, nereyi, gidelim, gidilecek, gidilir, gidilebil*, gidebileceğ*, gidecek bir? yer*,
      gitsek, gitsem, gezil*, gezel*, gezece*, gezebil*, gezmelik, gezse*, gezmek isti*, gezmeye, görülecek,
      görülmesi, görmeye değer, görmem gereken,
      ne|neler yapsa*|yapalım|yapılır|yapabilirim|yapabiliriz|yapılabilir|yapayım|yapmalı*, napsak, napsam, napalım,
      napılır, yapılacak|yapacak bir? şey*, canım çok? sıkıl*|sıkkın, dışarı|dışarıya çık*, takıl*, eğlenel*,
      eğlenece*, eğlenebil*, eğlenmek, eğlence, vakit|zaman geçir*, hava al*, kafa dağıt*, oturabil*, oturaca*,
      oturalım, oturmalık, oturul*, buluşaca*, buluşabil*, yürüyüş*, dolaş*, keşfe*, aktivite*, cazibe, atraksiyon*,
      şaşırt*, ziyaret ed*, dans ed*|et*, canlı müzik*|müziğ*, sahil*, çatı, kutla*, evden çık*, sen seç|karar,
      eğlenceli|değişik|keyifli bir? şey*|yer*, şeyler yapmak|yapalım|yapsa*, kapalı alan*`,
    en: `where to|should|can|could|shall|do i|we? go|head|visit|take, things|something|stuff|anything fun? to do|see,
      what to do|see|visit, what should|can|could|shall i|we do|see|visit, what is|are there to do|see, whats good,
      sightseeing, sights, attraction, attractions, landmarks, must see|visit, worth seeing|visiting, im|am|so bored,
      surprise me|us, go|going|get|night|head out, hang out, explore, exploring, stroll, wander, a walk,
      hidden gem|gems, kill time, to kill, dancing, to dance, live music|jazz, rooftop, rooftops, seaside, celebrate,
      points of interest, anything|something fun|new|interesting|cool, you pick|choose|decide,
      indoor|indoors ideas|activities|options|things`,
  },
  'request:booking': {
    tr: `masa|yer ayır*, rezervasyon yap*, kişilik bir? masa*|rezervasyon*`,
    en: `book|reserve|get|need|want a table|spot, table|reservation|reservations|seats for, make a reservation`,
  },
  'request:suggestion': {
    tr: `öner, öneri*, önere*, öners*, önerin*, tavsiye*, fikir, fikri*`,
    en: `recommend, recommended, recommendation, recommendations, recs, rec, suggest, suggestion, suggestions, ideas,
      tips`,
  },
  'request:wish': {
    tr: `istiyor*, istiyo*, isterim, isteriz, isterdim, istedi*, arıyor*, arıyo*, arayış*, bakıyor*, lazım, gerek,
      gerekiyor, ihtiyac*, olsun, olsa, olmalı, bul, bulur, bulsana, bulabil*, bulmak, bulma*, bulun, göster,
      gösterir, göstersene, listele*, söyle, var mı*, varmı*, yok mu*, yokmu*, olmaz mı, nerede, nerde, neresi,
      nerelerde, hangi*, çekti, çekiyo*, olmazsa olmaz, şart, gezi|seyahat? planlıyor*, aramakta*, planım*|plan yok,
      ne|neler var, götür*, bilen, ne dersin, hakkında bilgi*`,
    en: `want, wanna, need, looking for?, searching, search, find, show, list, give, take me|us, where, wheres, which,
      craving, crave, fancy a|an|some, feel|feeling like, in the mood, id|would like|love|prefer,
      is|are|isnt|arent there, know a|any|of, lets, wouldnt mind, wouldnt say no to, why not, why dont, dying|up for,
      must have|be, planning to|on, plan to|on, planning a|my trip|visit, no plan|plans, cant find|wait|decide,
      nothing beats|but, cant live|do|go without, got any, is|are there really? no, dont you have|know, wouldnt it be,
      can|could|do i find, who serves|has|makes|does, info|information about|on`,
  },
  'route:explicit': {
    tr: `rota*, güzergah*, tur, turu, tura, turuna, turla*, gezi planı*|program*|planla,
      gün|günü|günümü|günümüzü planla*|organize, günlük|saatlik bir? gezi*|plan*|program*, gün planı*|program*,
      durak durak, duraklı, sırayla, sırasıyla, gezdir, gezdirir, gezdirsene, sıraya koy*|diz*,
      2|3|4|5|6|üç|dört|beş|birkaç durak*,
      gün|günü|günümü|günümüzü ayarla*|kurgula*|tasarla*|doldur*|oluştur*|hazırla*, ilk durak*|durağ*,
      saat|saati|saatimi|günü nasıl değerlendir*|geçir*`,
    en: `route, routes, itinerary, itineraries, tour, crawl, plan|organise|organize|map out? my|our|the|a day,
      day plan|trip, 2|3|4|5|6|two|three|four|five|six|few stops, hopping`,
  },
  'route:plan': {
    tr: `plan, planı, planla*, planını, program, programı, programla*, organize, gezi, gezisi`,
    en: `plan, planning, schedule, programme, program, organise, organize, map out, put together, line up, sort out,
      arrange, design|build|craft|create me|us? a|my|our day, string|chain together, lineup`,
  },
  'route:dayOut': {
    tr: `bir|1|yarım|tam|bütün|tüm|tek gün|günüm|günümüz|günde|günü|günlük, günübirlik, sabahtan akşama,
      saatim|saatimiz var`,
    en: `full|half|whole|one|1|perfect|entire day, half a day, a day in|out|around|of|at|on, day out, layover,
      spend|fill a|an|the|my|our day|afternoon|morning|evening|saturday|sunday, from morning to|till|until, hours in,
      stopover, between flights, have|got 3|4|5|6|7|8|three|four|five|six|seven|eight hours,
      morning to|till|until night|evening, dawn to|till dusk`,
  },
  'route:then': {
    tr: `daha|ondan|oradan|en sonra, ardından, peşinden, arkasından, üstüne, akabinde, devamında, en son, son olarak,
      oradan, ordan, başlayıp, başlayarak, son durak*`,
    en: `then, followed by, after that|which, afterwards, afterward, finally, finish|finishing|end|ending with|at|in,
      before`,
  },
  'after:previous': { tr: `sonra, sonrası, sonrasında, çıkışı, çıkışında, öncesi, öncesinde` },
  'after:next': { en: `after, post, pre` },
  'near:previous': {
    tr: `yakını*, yakınları*, civarı*, civarları*, çevresi*, etrafı*, yanında*, karşısı*, dibinde*, tarafı*,
      tarafları*, oralarda`,
  },
  'near:next': {
    en: `near, near|close|next to, around, beside, opposite, behind, by, across from, not too? far from`,
  },
  'time:now': { tr: `şimdi, şu an|anda, şuan, şuanda, bu saatte`, en: `now, right now, rn` },
  'time:today': {
    tr: `bugün, bugünlük, bu akşam|gece|sefer|kez|defa|seferlik, şimdilik`,
    en: `today, tonight, tonite, this time, for now`,
  },
  'time:dayPart': {
    tr: `gün, günü, günüm*, sabah, sabahı, sabahları, öğle, öğlen, öğleden sonra*|önce, akşam, akşamı*, akşama,
      akşamüstü, akşamları, hafta sonu*, haftasonu*, pazartesi*, salı, çarşamba, perşembe, cuma, cumartesi*,
      bu|geçen|haftaya pazar, pazar günü|günleri|sabah*|akşam*|öğle*|için`,
    en: `day, morning, afternoon, evening, weekend*, monday*, tuesday*, wednesday*, thursday*, friday*, saturday*,
      sunday*, late morning|afternoon`,
  },
  'time:other': {
    tr: `yarın*, gece, gecesi, geceleri, erken*, hafta içi, haftaya, bayram*, saat, saatte, yılbaşı*`,
    en: `tomorrow, night, early, noon, until, till, pm, oclock, next week, weekday*, holiday*, later`,
  },
  'time:lasting': {
    tr: `artık, bir|bi daha, bidaha, asla, hiçbir zaman, bundan sonra|böyle, genelde, genel olarak, sürekli`,
    en: `anymore, any more, ever, again, from now on, in the? future, in general, always, permanently, for good`,
  },
  'followUp:more': {
    tr: `başka, başkası, başkaları, daha fazla*, diğer*, devam, devamı, farklı, alternatif*`,
    en: `more, other, others, another, else, different, alternatives, next`,
  },
  'followUp:refine': {
    tr: `daha, peki, bir|bi de, ayrıca, aynısı*, olanlar*, olanı, bunlardan, o zaman`,
    en: `what|how about, instead, also, same, make it, ones, actually, of these|those`,
  },
  liking: {
    tr: `severim, severiz, seviyor*, bayılırım, bayılıyor*, hoşlanırım, tercih ederim, tercihim, iyidir, tamam, olur,
      neyse`,
    en: `love, i|we like|enjoy|prefer, adore, are|is fine|ok|okay|great, more of a`,
  },
};

/** Folded cue words that no other word resembles. */
export const CORRECTABLE_CUE_WORDS = [
  'itinerary',
  'guzergah',
  'somewhere',
  'recommend',
  'sightseeing',
  'allergic',
  'sevmiyorum',
  'istemiyorum',
  'olmasin',
];
