import type { LocalizedDocument } from '../document-page';

export const SUPPORT_GUIDE: LocalizedDocument = {
  tr: {
    title: 'Destek',
    introduction: 'Aradığın yanıt burada yoksa bize yaz. Hesabınla ilgili konularda, giriş yaptığın adresi kullan.',
    sections: [
      {
        heading: 'Giriş e-postası gelmedi',
        text: 'İstenmeyen e-posta klasörüne bak, adresini kontrol et ve yeniden iste. E-postayı başka bir cihazda açtıysan içindeki kodu giriş ekranına yazabilirsin.',
      },
      {
        heading: 'Rezervasyonumu değiştirmek istiyorum',
        text: 'Profil sekmesindeki rezervasyonlarından iptal edip yeni bir istek gönder. 2 saatten az kaldıysa mekânı ara.',
      },
      {
        heading: 'Yorumum ya da puanım görünmüyor',
        text: 'Bazı yorumlar yayımlanmadan önce incelenir; puanı yayımlanınca eklenir. Rezervasyon puanı ise mekân ziyaretini tamamlandı olarak işaretleyince gelir.',
      },
      {
        heading: 'Kodum kabul edilmedi',
        text: 'Mekânın o günkü kontenjanı dolmuş olabilir. Kodunu süresi bitmeden kampanyadaki başka bir mekânda kullanabilir ya da iptal edip puanını geri alabilirsin.',
      },
      {
        heading: 'Bir yerin bilgisi yanlış',
        text: 'Yerin adını ve doğrusunu bize yaz. Mekânı sen işletiyorsan saatlerini, menünü ve rezervasyonlarını yönetmek için panel erişimi isteyebilirsin.',
      },
    ],
  },
  en: {
    title: 'Support',
    introduction:
      "If your answer isn't here, write to us. For anything about your account, use the address you sign in with.",
    sections: [
      {
        heading: "The sign-in e-mail didn't arrive",
        text: 'Look in your spam folder, check the address and ask again. If you read the e-mail on another device, type its code on the sign-in screen.',
      },
      {
        heading: 'I want to change a reservation',
        text: 'Cancel it from your reservations in the Profile tab and send a new request. With less than 2 hours to go, call the venue.',
      },
      {
        heading: 'My review or points are missing',
        text: 'Some reviews are checked before they appear, and earn their points once published. Reservation points arrive when the venue marks your visit as completed.',
      },
      {
        heading: "My code wasn't accepted",
        text: "The venue's quota for the day may be full. Use the code at another venue of the campaign before it expires, or cancel it to get your points back.",
      },
      {
        heading: "A place's details are wrong",
        text: 'Send us its name and the correction. If you run the venue, ask for panel access to manage its hours, menu and reservations.',
      },
    ],
  },
};
