import { expect, it } from 'vitest';

import { findModerationCauses } from './text-moderation';

it.each([
  'sık sık geliyoruz',
  'BURAYA SIK SIK GELİYORUZ',
  'buraya sik sik geliyoruz, cok sik bir yer',
  'Şık bir salon, seferler de sıktır; beklemek biraz sıktı.',
  'Müzede sikke koleksiyonu var, klasik müzik eksik olmuyor.',
  'Amcam bizi götürdü, boks maçı izledik.',
  'Amina got a pic of the shiitake cocktail from Scunthorpe.',
  'Kahve 95,50 TL, iki kişi 1.250,00 ₺ ödedik.',
  'Menüler 250 300 350 400 450',
  'Boylar 550 750 1000 TL',
  '05.01.2027 9.30 gibi geldik, 2027-01-05 19:00 için yer yoktu.',
  'Saatler 08.30-12.00 13.00-18.30, pazar 0830 - 1200 1300',
  'Harika.Net tavsiye ederim.Trafik yok.fiyat/performans iyi.',
  'Lovely place.Come early.Apple pie is 10/10.',
  'Built in 1453, restored 1956-1959.',
])('finds nothing in %j', (text) => {
  expect(findModerationCauses(text)).toEqual([]);
});

it.each([
  'HTTPS://blog.example/a',
  'www.blog.example',
  'bakın: example.com.tr',
  'example.net',
  'yaz t.me/kanal',
  'ben@posta.example',
  'ｅｘａｍｐｌｅ．ｃｏｍ',
])('finds a link in %j', (text) => {
  expect(findModerationCauses(text)).toEqual(['link']);
});

it.each([
  'Ara: 0532 123 45 67',
  'Tel:05321234567',
  'Tel.0532.123.45.67',
  '0 (216) 123 45 67',
  '(0212) 123-4567',
  '532 123 4567',
  '+90 532 123 45 67',
  '905321234567',
  '+44 20 7946 0000',
  '444 1 234',
])('finds a phone number in %j', (text) => {
  expect(findModerationCauses(text)).toEqual(['phone_number']);
});

it.each([
  'siktir git',
  'SİKTİR',
  'SIKTIR',
  'Servis berbat amk.',
  'Şerefsizler',
  'boktan bir yer',
  'sik gibi bir akşamdı',
  'FUCKING slow',
  'SHIT food',
  'sh\u200Bit food',
])('finds profanity in %j', (text) => {
  expect(findModerationCauses(text)).toEqual(['profanity']);
});
