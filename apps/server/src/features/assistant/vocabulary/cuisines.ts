import type { PhraseTable } from './concepts';

export const CUISINE_PHRASES: PhraseTable = {
  'cuisine:turkish': {
    tr: `ev|anne|tencere|sulu yemek, osmanlı|saray|anadolu|karadeniz|ege|antep|hatay mutfak|yemek|lezzet,
      osmanlı restoran|lokanta, esnaf lokanta, kuru fasulye, kurufasulye, mantı, köfte, pide, lahmacun, zeytinyağlı,
      dolma, sarma, karnıyarık, hünkar beğendi, güveç`,
    en: `home cooking|cooked, homecooked, homestyle, home style, homemade food|meal|dish, home made food, meatball,
      ottoman|anatolian|palace cuisine|food|dish|cooking|kitchen, ottoman restaurant`,
  },
  'cuisine:kebab': {
    tr: `kebap, kebapçı, dönerci, kebab, döner, dürüm, ocakbaşı, ocak başı, iskender, tantuni, şiş!, cağ kebap, beyti,
      adana!, urfa!, ciğerci`,
    en: `kebab shop|house?, kabob, kebob, kabab, donner, shawarma, shish, gyro`,
  },
  'cuisine:seafood': {
    tr: `balık, balıkçı, balık ekmek, deniz ürün|mahsul, midye, kalamar, karides, ahtapot, hamsi, levrek, çipura,
      lüfer, palamut, istavrit, somon, istiridye, ıstakoz`,
    en: `seafood, sea food, fish, shellfish, mussel, oyster, shrimp, prawn, calamari, squid, octopus, lobster, crab,
      sea bass|bream, salmon, anchovy, anchovies`,
  },
  'cuisine:breakfast': {
    tr: `kahvaltı, kahvalt, kavaltı, serpme, menemen, branç!, omlet, sucuklu yumurta, bal kaymak, kuymak, mıhlama`,
    en: `late? breakfast|brunch, brekkie, brekky, bfast, pancake, omelette, omelet, eggs`,
  },
  'cuisine:meyhane': {
    tr: `meyhane, rakı, meze, fasıl, çilingir sofra, taverna`,
    en: `mezze, mezes, tavern, meyhanes`,
  },
  'cuisine:pizza': { tr: `pizza, piza, pitsa`, en: `pizza, pizzeria, margherita, pepperoni, calzone` },
  'cuisine:italian': {
    tr: `makarna, spagetti, lazanya, rizotto`,
    en: `spaghetti, lasagna, lasagne, risotto, ravioli, gnocchi, carbonara, tagliatelle, fettuccine, penne, bolognese,
      trattoria, osteria`,
  },
  'cuisine:burger': { tr: `burger, hamburger, çizburger`, en: `burger bar?, hamburger, cheeseburger, smashburger` },
  'cuisine:asian': {
    tr: `suşi, uzak doğu, uzakdoğu, çin mantı, nudıl, wok`,
    en: `sushi|ramen|noodle bar|shop?, sashimi, udon, pho, pad thai, dim sum, dumpling, gyoza, bao, kimchi, bibimbap,
      teriyaki, tempura, izakaya, hot pot, poke, wok, far east|eastern, korean bbq|barbecue, peking duck, banh mi`,
  },
  'cuisine:vegetarian': {
    tr: `vejetaryen, vejeteryan, vejetaryan, vejeteryen, vegeteryan, etsiz, sebze yemek|ağırlıklı`,
    en: `vegetarian, veggie, veggy, veg, meatless, meat free`,
  },
  'cuisine:vegan': {
    tr: `vegan, bitkisel, bitki bazlı|temelli, hayvansal ürün|gıda içermeyen|olmayan|olmasın|yemiyor*|tüketmiyor*`,
    en: `vegan, plant based, plantbased, no|without animal product, no dairy no|or|and eggs, no eggs no|or|and dairy`,
  },
  'food:meat': { tr: `et!, eti!, etli, etçi, etten, kırmızı et`, en: `meat, meaty, red meat` },
  'food:alcohol': { tr: `alkol, içkili`, en: `alcohol, alcoholic, liquor` },
  'food:other': {
    tr: `çorba, işkembe, kelle paça, kokoreç, kumpir, börek, gözleme, tost, sandviç, tavuk, kanat, pilav, ızgara,
      mangal, biftek, bonfile, ciğer, sakatat, salata, çiğ köfte, çiğköfte, sokak lezzet|yemek, büfe, açık büfe,
      simit`,
    en: `soup, steak, steakhouse, grill, bbq, barbecue, chicken, wings, ribs, sandwich, salad bar?, taco, burrito,
      curry, falafel, hummus, tapas, fries, hot dog, fast|street|junk food, fastfood, offal`,
  },
};
