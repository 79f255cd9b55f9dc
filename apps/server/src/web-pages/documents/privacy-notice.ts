import type { LocalizedDocument } from '../document-page';

/** Lists the personal data in the schema. A migration that stores more must extend it, in both languages. */
export const PRIVACY_NOTICE: LocalizedDocument = {
  tr: {
    title: 'Gizlilik ve KVKK aydınlatma metni',
    introduction:
      "Bu metin, 6698 sayılı Kişisel Verilerin Korunması Kanunu (KVKK) uyarınca Semt'in hangi verilerini neden işlediğini anlatır. Verilerini satmayız, reklam için kullanmayız. Yerlere hesap açmadan da göz atabilirsin.",
    sections: [
      {
        heading: 'Sakladığımız veriler',
        items: [
          'Hesap: e-posta adresin, görünen adın, dilin, bildirim tercihlerin, kayıt tarihin ve oturumlarının son kullanım zamanı. Apple ile girersen Apple kullanıcı tanımlayıcın ve bu bağlantıyı kaldırmaya yarayan anahtar.',
          'Tercihler: zevklerin, favorilerin, gittiğin yerler, görmek istemediklerin, kayıtlı rotaların ve kategorilere ilgini gösteren hesaplanmış değerler.',
          'Rezervasyonlar: mekân, zaman, kişi sayısı, durum ve gerekçesi; yazdıysan notun ve telefon numaran.',
          'Yorumlar: yıldızlar, metin, etiketler ve fotoğraflar; şikâyetlerin ve engellediğin kullanıcılar. Fotoğraflardaki konum ve cihaz bilgisi yükleme sırasında silinir.',
          'Ziyaretler: konumunu doğruladığın ya da rezervasyonunu tamamladığın yerler ve zamanları.',
          'Ödüller: puan hareketlerin, günlük serin, rozetlerin, kodların ve onları kullandığın mekânlar.',
          'Cihaz: bildirimlere izin verirsen cihazının bildirim anahtarı ve işletim sistemi.',
          'Mekân çalışanı ya da yöneticiysen yetkilerin ve panelde yaptığın işlemlerin kaydı.',
        ],
      },
      {
        heading: 'Kullanıp saklamadığımız veriler',
        text: 'İzin verirsen konumun, yakındaki yerleri göstermek ve ziyaretini doğrulamak için sunucuya gönderilir. Koordinatların, aramaların ve asistana yazdıkların sunucuda saklanmaz; asistana sevmediğini söylediğin şeyler tercihlerine eklenir. IP adresin yalnızca giriş ve hesap silme isteklerini sınırlamak için, özet (hash) olarak tutulur.',
      },
      {
        heading: 'Amaç, yöntem ve hukuki sebep',
        text: 'Verilerini uygulama, web sayfalarımız ve seçersen Apple üzerinden elektronik ortamda toplarız. Rezervasyon ve kod sonuçlarını mekânlar girer.',
        items: [
          'Hesabın, kişisel öneriler, rezervasyonlar, yorumlar, ödüller ve bildirimler: sözleşmenin kurulması ve ifası (madde 5/2-c).',
          'Güvenlik, içerik denetimi ve kötüye kullanımın önlenmesi: meşru menfaat (madde 5/2-f).',
          'Yetkili makamların talepleri: hukuki yükümlülük (madde 5/2-ç).',
        ],
      },
      {
        heading: 'Verilerini kimler görür?',
        items: [
          'Yayımlanan yorumların; görünen adın, fotoğrafların ve doğrulama işaretiyle birlikte herkese açıktır. E-posta adresin diğer kullanıcılara gösterilmez.',
          'Mekânlar, kendilerine yaptığın rezervasyonu görünen adın, notun ve telefonunla birlikte; ayrıca orada kullandığın kodu görür.',
          'Semt yöneticileri, denetim ve destek için yorumları, şikâyetleri ve rezervasyonları görebilir.',
          'Barındırma, dosya depolama ve e-posta sağlayıcılarımız verileri bizim adımıza işler.',
          'Yurt dışındaki Apple ve Google, bildirimleri iletmek için cihaz anahtarını ve bildirim metnini alır; haritaları da onlar sunar. Bildirimlerde adın ve iletişim bilgilerin yer almaz.',
          'Kanun gerektirdiğinde yetkili kamu kurumlarıyla paylaşım yapılır.',
        ],
      },
      {
        heading: 'Ne kadar saklarız?',
        text: 'Hesabını silene kadar. Hesabını uygulamadaki Profil sekmesinden ya da aşağıdaki "Hesabı sil" bağlantısından silebilirsin.',
        items: [
          'Giriş bağlantıları ve kodları 15 dakika, kullanılmayan oturumlar 180 gün, istek sınırı sayaçları en geç bir gün sonra silinir.',
          'Bir yorumu sildiğinde metni ve fotoğrafları kaldırılır; yeri, tarihi ve yıldızı hesabın silinene kadar kayıtta kalır.',
          'Hesabın silindikten sonra mekânların günlük kod kullanım sayıları ve paneldeki işlem kayıtları, seninle bağı olmadan kalır.',
        ],
      },
      {
        heading: 'Hakların',
        text: "KVKK'nın 11. maddesine göre verilerinin işlenip işlenmediğini, amacını ve kimlere aktarıldığını öğrenebilir; düzeltilmesini ya da silinmesini ve bunun alıcılara bildirilmesini isteyebilir; yalnızca otomatik analizle aleyhine çıkan bir sonuca itiraz edebilir; hukuka aykırı işlemeden doğan zararının giderilmesini talep edebilirsin. Hesabındaki adresten bize yaz; en geç 30 gün içinde yanıtlarız. Yanıtı yeterli bulmazsan Kişisel Verileri Koruma Kuruluna başvurabilirsin.",
      },
    ],
  },
  en: {
    title: 'Privacy notice',
    introduction:
      "This notice explains which of your data Semt processes and why, under Türkiye's Personal Data Protection Law No. 6698 (KVKK). We don't sell your data or use it for advertising. You can browse places without an account.",
    sections: [
      {
        heading: 'What we store',
        items: [
          'Account: your e-mail address, display name, language, notification settings, sign-up date and when each session was last used. With Apple sign-in, your Apple user identifier and a token that lets us end that connection.',
          'Preferences: your tastes, favourites, visited places, dislikes, saved routes and calculated scores of your interest in each category.',
          'Reservations: the venue, time, party size, status and its reason, and your note and phone number if you give them.',
          'Reviews: stars, text, tags and photos, your reports and the users you block. Location and camera details are removed from photos on upload.',
          'Visits: where and when you verified your location or completed a reservation.',
          'Rewards: your points history, streak, badges, codes and the venues where you used them.',
          'Device: its notification token and operating system, if you allow notifications.',
          'For venue staff and operators, your roles and a record of your actions in the panel.',
        ],
      },
      {
        heading: "What we use but don't store",
        text: "With your permission, your position is sent to the server to show nearby places and verify a visit. The server doesn't store your coordinates, searches or assistant messages; dislikes that you tell the assistant join your preferences. Your IP address is kept only as a hash, to limit sign-in and deletion requests.",
      },
      {
        heading: 'Purposes, method and legal basis',
        text: 'We collect data electronically, through the app, our web pages and, if you choose it, Apple. Venues enter the outcome of reservations and codes.',
        items: [
          'Your account, personal recommendations, reservations, reviews, rewards and notifications: forming and performing our contract (article 5/2-c).',
          'Security, moderation and preventing abuse: legitimate interest (article 5/2-f).',
          'Requests from competent authorities: legal obligation (article 5/2-ç).',
        ],
      },
      {
        heading: 'Who sees your data',
        items: [
          'Your published reviews are public, with your display name, photos and verification mark. Other users never see your e-mail address.',
          'A venue sees your reservations there, with your display name, note and phone number, and the codes you use there.',
          "Semt's operators can see reviews, reports and reservations, for moderation and support.",
          'Our hosting, file storage and e-mail providers process data on our behalf.',
          'Apple and Google, which are abroad, receive your device token and the text of each notification in order to deliver it. They also serve the maps. Notifications never contain your name or contact details.',
          'Public authorities receive data where the law requires it.',
        ],
      },
      {
        heading: 'How long we keep it',
        text: 'Until you delete your account, from the Profile tab in the app or with the "Delete account" link below.',
        items: [
          'Sign-in links and codes are deleted after 15 minutes, unused sessions after 180 days, and request counters within a day.',
          'Deleting a review removes its text and photos. Its place, date and stars stay on record until you delete your account.',
          "After deletion, venues' daily redemption counts and the panel's action records remain, with no link to you.",
        ],
      },
      {
        heading: 'Your rights',
        text: "Under article 11 of the KVKK you may learn whether and why your data is processed and who receives it; have it corrected or erased, and have recipients told; object to an adverse result of solely automated analysis; and claim compensation for unlawful processing. Write to us from your account's address and we will answer within 30 days. If the answer doesn't satisfy you, you may complain to the Personal Data Protection Board.",
      },
    ],
  },
};
