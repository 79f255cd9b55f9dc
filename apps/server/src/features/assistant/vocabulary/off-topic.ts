import type { PhraseTable } from './concepts';

/**
 * In falling strength: a task is out of scope even beside a category ("pizza recipe"), a service even beside a word
 * for a place ("a cheap place, a hostel"), and a subject or question only when nothing asks for a place.
 */
export const OFF_TOPIC_PHRASES: PhraseTable = {
  'offTopic:task': {
    tr: `tarif, nasıl yapıl*|yapar*|piş*|demlen*|hazırla*, pişir!, pişirme*, pişiril*, kalori, malzemeleri!, besin değer, kaç dakika haşla*|piş*,
      nasıl gid*|ulaş*|geç*, yol tarif, kaç km|kilometre|durak, ne kadar sür*, hava durum|nasıl|kaç, kaç derece, yağacak mı,
      taksi çağır*|lazım|ayarla*|ayırt*|bul*|isti*|rezerv*|arıyor*|gerek*, taksiye ihtiya*, tren|uçak|otobüs bilet|sefer|arıyor*,
      alarm, hatırlat*, takvim, ajanda, zamanlayıcı, uyandır*, listeye, listeme, listemden, alışveriş|çalma liste, e posta, eposta,
      mail, mesaj, tweet, tivit, sipariş, eve getir*|söyle*, kahve makine, kahve|kahvemi|çay yap!|hazırla*|demle*|yapar|başlat*|yapmaya,
      sesi|sesini|ışığı|ışıkları|lambayı|wifi|interneti aç*|kıs*|kapa*|yükselt*, sessize, sessiz mod|ol!, çal!, çalsana, oynat*,
      şifre, parola, hesabım, bakiye, kart limit, borç, fatura, iptal, çevir!, çevirir, çeviri, ne demek, anlamı, kimdir, kim yap*|kazan*|icat|inşa,
      ne zaman yapıl*|kurul*|inşa|fethe*, kaç yılında, hangi yıl, nüfus, başkent, saat kaç!, bugünün tarih, tarihi nedir|ne!,
      tarihini anlat*, zararlı, faydalı, faydaları, kahvaltı dahil, olan bir? otel|pansiyon, kahvaltılı otel, hisse, borsa, trafik durum|nasıl|var, kaçta kalk*, dizisini|filmini|şarkısını|müzik|müziği|radyoyu|şarkı aç*, kahve|kahvemi|kahvem hazır!, prizi aç*|kapa*, akıllı priz, kapat!`,
    en: `recipe, how to|do|can|should|would i|you|we? make|cook|bake|brew|prepare|boil|grill|say|spell|reset|change, should|can|do i cook|bake,
      ingredient, calorie, nutrition, nutritional, substitute, how long|many|tall|old|healthy, good|bad for you|health,
      how to|do|can i|we? get to|from|there, directions, whats|hows|check the weather, what|how is the weather, forecast,
      weather in|like|today|tomorrow|for, will it rain|snow, going to rain|snow, call|book|get|order|need me? a|an taxi|cab|uber|ride,
      book|find|need me? a|an cheap? hotel|room|flight|train|hostel, hotel|hostel|room with, bed and breakfast, breakfast included,
      alarm, remind, reminder, calendar, timer, wake me, shopping|grocery|todo|my list, to do list, playlist, email!, text!, tweet,
      order me|a|an|some|my|from|two, deliver, delivery, delivered, coffee machine|maker|pot, make|brew|start me? a|some|my|the? coffee|tea,
      make|brew me? a cup, turn|switch on|off|up|down, volume, mute, be quiet, play some|me|my|the|a, password, my account, log out|in,
      balance, credit score|limit, my credit|debit? card was|is|got|limit|bill, lost|new|freeze|block|activate my? credit|debit? card,
      cancel, translate, definition, define, meaning of, what does, who is|was|built|won|invented|wrote|are|made, when was|did,
      population, capital of, what time is it, todays|the|what date, history of, tell me about the history, stock market|price?,
      exchange rate, go|goes bad, expire, in turkish!, is the? wifi|internet down, wifi|internet isnt|not working, internet|wifi is down, apply for, interest rate, meal plan, 401k`,
  },
  'offTopic:service': {
    tr: `otel, hotel, hostel, pansiyon, konukevi, konuk evi, misafirhane, konakla*, kalacak!, kalabileceğim, kalabileceğimiz, kalmak için,
      eczane, hastane, doktor, dişçi, klinik, veteriner, polis, karakol, banka, atm, bankamatik, döviz, postane, kargo, noter,
      konsolosluk, kuaför, berber, spor salon, yüzme? havuz, hamam, masaj, terzi, tamir*, tesisatçı, çilingir, kuru temizleme,
      benzin, oto yıkama, avm, alışveriş merkez, mağaza, süpermarket, markete, marketten, yakın|açık market, bakkal, migros,
      ayakkabı, kıyafet, elbise, çiçekçi, kırtasiye, kiralık, kirala*, satılık, emlak, satın al*, taksi, tren, otobüs, metro,
      metrobüs, marmaray, tramvay, vapur, feribot, dolmuş, minibüs, uçak, uçuş, havalimanı, havaalanı, otogar, istasyon, trafik,
      istanbulkart, akbil, vize, pasaport, iş ilan, sinema, tiyatro, satıyor, satan, satıl*, otoyol, hastahane, nöbetçi, kütüphane kart, pet shop, petshop`,
    en: `hotel, hostel, motel, airbnb, guesthouse, guest house, accommodation, lodging, to stay|sleep,
      pharmacy, pharmacies, chemist, drugstore, hospital, doctor, dentist, clinic, vet, police, bank, atm, currency, post office,
      embassy, consulate, hairdresser, haircut, barber, gym, swimming? pool, spa, massage, turkish bath, hammam, tailor, repair,
      mechanic, plumber, locksmith, laundry, dry cleaner, gas|petrol station, car wash|rental, oil change, mall, store, supermarket,
      grocery, groceries, shopping centre|center, shoes, clothes, florist, sim card, rent, rental, apartment, taxi, cab, uber, train,
      bus, subway, tram, ferry, ferries, flight, plane, airport, station, traffic, visa, passport, luggage, insurance, toilet,
      cinema, theatre, theater, buy, sell, selling, highway, pet shop, outlet mall, car dealer`,
  },
  'offTopic:subject': {
    tr: `hava, yağmur, kar!, sıcaklık, şemsiye, film, dizi, kitap, roman, şarkı, müzik, radyo, podcast, oyun, maç, futbol, haber,
      fıkra, şaka, espri, şiir, burç, dolar, euro, bitcoin, telefon, uygulama, bildirim, hediye, diyet, antrenman, egzersiz, spor,
      matematik, sınav, toplantı, düğün, emeklilik, yatırım, patron, siyaset, seçim, hasta, isim, iş|ders|çalışma|ödeme plan|program`,
    en: `weather, rain, raining, snow, temperature, umbrella, movie, film, series, tv, netflix, a|good book, books, novel, song,
      music, radio, game, match, football, score, news, joke, poem, story, horoscope, dollar, crypto, phone, iphone, app,
      notification, settings, gift, diet, workout, exercise, math, exam, meeting, wedding, retirement, investment, tax, boss,
      job, politics, election, name, meal|business|study|data|payment|lesson plan`,
  },
  'offTopic:question': {
    tr: `nasıl!, neden!, niye, niçin, kaç!, kaçta, kim!, kimin, nedir, ne zaman|kadar, mıdır, anlat*, hakkında`,
    en: `how, why, who, when, whose, what is|are|was|were!, explain, fact, tell me about, difference, come|comes from, is it safe|true`,
  },
};
