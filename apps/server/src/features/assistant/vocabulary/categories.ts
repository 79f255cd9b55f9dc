import type { PhraseTable } from './concepts';

export const CATEGORY_PHRASES: PhraseTable = {
  'category:cafe': {
    tr: `kafe, cafe, kafeterya, kahve, kahveci, kahvehane, kıraathane, kave, kayfe, çay, çayhane, çay|kahve bahçe|ocağı|evi,
      kahve dükkan, kafein, salep, sahlep, boza, nargile, üçüncü|3 nesil|dalga, kitap kafe|cafe, yeşil|açık çay`,
    en: `cafe, caffe, cafeteria, coffee, coffe, cofee, coffeeshop, coffeehouse, tea, teahouse, tearoom, cuppa, chai,
      coffee|tea shop|house|room|garden|bar, espresso bar?, latte, cappuccino, americano, cortado, macchiato, mocha,
      flat white, cold brew, pour over, v60, matcha, caffeine, roastery, roaster, third wave, hot chocolate, shisha,
      hookah, cup of joe, green tea`,
  },
  'category:restaurant': {
    tr: `restoran, restorant, restaurant, lokanta, aşevi, akşam|öğle|öğlen yemek,
      iş yemek, yemeğe çık*, açım, açız, acıktım, acıktık, acıktı!, acıkm*, acıkıyor*, acıkınca, açlık, karnım*, karın doyur*,
      doyur*, doyabil*, ziyafet, iftar, sahur, yeme içme`,
    en: `restaurant, resto, resturant, restaraunt, restraunt, eatery, eateries, diner, bistro, brasserie, canteen, lunch,
      dinner, supper, dine, dining, hungry, hunger, hangry, starving, starved, famished, peckish, buffet, food court,
      late lunch, havent eaten`,
  },
  'category:bar': {
    tr: `bar, pub, bira, birahane, şarap, şaraphane, şarap evi, kokteyl, içki, viski, votka, tekila, cin tonik, kadeh,
      gece kulüp|klüp|hayat, kulüp, klüp, club, disko, bira bahçe, iki|bir tek at*, kafa|kafayı|kafaları çek*`,
    en: `bar, pub, gastropub, beer, beer garden|hall, pint, ale, ipa, lager, brewery, breweries, brewpub, taproom, wine,
      winebar, cocktail, drinks, a|few drink, nightcap, whisky, whiskey, vodka, gin, tequila, martini, mojito, negroni,
      margarita, spritz, aperitif, aperitivo, booze, nightclub, night club|life, nightlife, club, clubbing, disco,
      speakeasy, happy hour, cold one`,
  },
  'category:dessert': {
    tr: `tatlı, tatlıcı, tatlı bir|bi şey, pastane, pastahane, pastacı, yaş|dilim|çikolatalı|meyveli|çilekli pasta, pasta dilim,
      günü pasta, kek, kurabiye, dondurma, baklava, künefe, kadayıf, katmer, sütlaç, muhallebi, kazandibi, tavuk göğsü,
      profiterol, trileçe, lokum, lokma, helva, aşure, güllaç, ekler, çikolata, sufle, magnolya, makaron, şekerleme,
      şekerci, şeker kriz, şekerli bir|bi şey, şerbetli, supangle, vafıl`,
    en: `dessert shop|bar?, desert, sweet shop|tooth|treat?, cake shop?, cheesecake, cupcake, ice cream shop?, icecream,
      gelato, gelateria, patisserie, pastry shop?, pastries, bakery, bakeries, waffle, chocolate shop?, brownie, cookie,
      donut, doughnut, macaron, tiramisu, pudding, crepe, turkish delight, kunafa, knafeh, candy, frozen yogurt,
      confectionery, san sebastian, sugar fix|rush|craving`,
  },
  'category:museum': {
    tr: `müze, müzekart, sanat|sanatlar|tarih|tarihi|bilim|oyuncak|arkeoloji|deniz|moda|araba|resim müze, açık hava müze`,
    en: `museum, musem, art|history|science|toy|archaeology|archaeological|naval|fashion|car museum, open air museum`,
  },
  'category:gallery': {
    tr: `galeri, sergi, sanat|resim|fotoğraf|moda galeri|sergi, bienal, enstalasyon`,
    en: `gallery, galleries, exhibition, exhibit, art|photo|photography gallery|galleries|exhibition|exhibit|show|space,
      biennial, biennale, vernissage`,
  },
  'category:historic': {
    tr: `cami, camii, kilise, sinagog, havra, katedral, manastır, saray, kasır, kasrı, köşk, kale, hisar, sur!, surlar, harabe,
      kalıntı, ören yer, antik kent?, sarnıç, türbe, medrese, külliye, anıt, kule, su kemer, dikilitaş, hanlar, mimari,
      tarihi|tarihsel|eski yapı|eser|binalar|yerler|mekanlar|alan|nokta, osmanlı|bizans|roma eser|yapı|mimari|dönem|tarih,
      bizans, mimar sinan`,
    en: `mosque, church, synagogue, cathedral, chapel, monastery, palace, castle, fortress, fort, citadel, ruin, cistern,
      tomb, mausoleum, monument, tower, aqueduct, obelisk, city|ancient|old walls, byzantine, architecture, heritage,
      historic|historical|ancient|archaeological site|sight|landmark|buildings|places|spots|attraction|stuff,
      ottoman|roman history|architecture|building|site|sight|monument|landmark, old buildings`,
  },
  'category:park': {
    tr: `park, koru, koruluk, piknik, mesire, botanik bahçe?, millet|halk|gül|lale|japon bahçe, tabiat park`,
    en: `park, grove, picnic, picnicking, public|botanical|botanic|rose|tulip|city|japanese garden, gardens, arboretum`,
  },
  'category:beach': {
    tr: `plaj, kumsal, yüzme, yüzmek, yüzel*, yüzebil*, yüzece*, yüzül*, yüzse*, denize|suya gir*, güneşlen*, şezlong,
      deniz kum, deniz keyfi, koylar`,
    en: `beach, beach club, swim, swimming, sunbathe, sunbathing, sunbed, sand, sandy, a dip`,
  },
  'category:viewpoint': {
    tr: `seyir teras|tepe|nokta|yer|alan|kule|platform, manzara|bakı|gözlem|izleme nokta|tepe|teras|kule, seyirlik`,
    en: `viewpoint, view|vantage|viewing|panoramic|observation point|deck|platform, observation|viewing terrace|tower,
      lookout, look out point|spot, overlook!, belvedere`,
  },
  'category:bazaar': {
    tr: `çarşı, pazarı, pazara, pazarda, pazarlar!, pazarlara, pazar yer|kurul*|alışveriş|gez*, bitpazarı, bedesten, arasta,
      semt|bit|sokak|antika|halk|organik|sosyete|balık|köy|üretici|mahalle|yerel|baharat|çarşı pazar, sahaf, antikacı,
      baharatçı, baharat|balık çarşı, pasaj`,
    en: `bazaar, bazar, souk, market!, markets!, marketplace, flea,
      flea|street|farmers|food|fish|spice|antique|vintage|book|night|local|outdoor market|bazaar, open air market`,
  },
};
