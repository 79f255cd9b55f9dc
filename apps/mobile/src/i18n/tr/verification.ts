import type { Catalogue } from '../catalogue';

export const verification: Catalogue['verification'] = {
  offer: {
    title: 'Şu an burada mısın?',
    futureReview: 'Konumunu doğrula, yorumun {{points}} puan daha kazandırsın.',
    visibleReview: 'Paylaştıktan sonra 24 saat içinde doğrula, {{points}} puan daha kazan.',
    pendingReview: 'Paylaştıktan sonra 24 saat içinde doğrula, onayla birlikte {{points}} puan daha kazan.',
    visitOnly: 'Ziyaretlerini doğruladıkça rozet kazanırsın.',
    action: 'Buradayım, doğrula',
  },
  explanation: {
    title: 'Konum iznin gerekiyor',
    message: 'Burada olduğunu anlamak için tam konumuna en fazla 8 saniye bakarız. Yalnızca sonucu saklarız.',
    action: 'Devam et',
  },
  sampling: { title: 'Konumun aranıyor…', message: 'Kapalı alanda 8 saniyeyi bulabilir.' },
  verified: {
    futureReview: 'Doğrulandı: paylaşınca +{{points}}',
    visibleReview: 'Doğrulandı: +{{points}} eklendi',
    pendingReview: 'Doğrulandı: onaylanınca +{{points}}',
    visitOnly: 'Ziyaretin doğrulandı',
    deadline: 'Doğrulama 24 saat geçerli; yorumunu bu sürede paylaş.',
    message: 'Bu ziyaret rozetler için de geçerli.',
  },
  failed: {
    title: 'Doğrulayamadık',
    denied: 'Konum izni kapalı. Doğrulamak için Ayarlar’dan izin ver. Yorum yazmak için şart değil.',
    approximate: 'Yalnızca yaklaşık konumunu görebiliyoruz. Ayarlar’dan tam konumu aç.',
    noReading: 'Konum sinyali alamadık. Konum servislerini açıp pencere ya da kapı yakınında tekrar dene.',
    tooFar: 'Yaklaşık {{distance}} uzakta görünüyorsun. En fazla {{limit}} uzaktayken doğrulayabilirsin.',
    action: 'Tekrar dene',
  },
};
