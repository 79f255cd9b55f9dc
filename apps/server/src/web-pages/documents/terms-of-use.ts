import type { LocalizedDocument } from '../document-page';

export const TERMS_OF_USE: LocalizedDocument = {
  tr: {
    title: 'Kullanım koşulları',
    introduction:
      "Semt; İstanbul'da yer keşfetmen, rezervasyon yapman ve ödül kazanman için sunulan ücretsiz bir hizmettir. Giriş yaptığında bu koşulları kabul etmiş olursun.",
    sections: [
      {
        heading: 'Hesabın',
        text: 'Hesap açmak için 18 yaşını doldurmuş olman ya da velinin onayını alman gerekir. Hesabın sana özeldir; giriş bağlantını ve kodunu paylaşma. Hesabını istediğin zaman silebilirsin.',
      },
      {
        heading: 'Yer bilgileri',
        text: 'Saatler, fiyatlar, menüler ve doluluk; mekânlardan ve OpenStreetMap gibi açık kaynaklardan gelir, güncel olmayabilir. Yürüme süreleri tahminidir. Alerjin ya da erişilebilirlik ihtiyacın varsa mutlaka mekâna danış.',
      },
      {
        heading: 'Rezervasyonlar',
        text: 'İsteğin, mekân onayladığında kesinleşir. Başlangıca 2 saat kalana kadar uygulamadan iptal edebilirsin; sonrasında mekânı araman gerekir. Mekânda aldığın hizmetten mekân sorumludur.',
      },
      {
        heading: 'Yorumlar ve fotoğraflar',
        text: "Paylaştığın içerik senindir; sen silene kadar onu Semt'te göstermemize izin verirsin. Sakıncalı içeriğe ve tacize izin vermeyiz: kurallara uymayan içeriği kaldırabilir, hesabı kapatabiliriz. Yorumları şikâyet edebilir, yazarlarını engelleyebilirsin.",
        items: [
          'Yalnızca kendi deneyimini ve kendi fotoğraflarını paylaş.',
          'Hakaret, tehdit, nefret söylemi, müstehcen ya da hukuka aykırı içerik paylaşma.',
          'Reklam yapma, başkalarının kişisel bilgilerini yayımlama, konumunu olduğundan farklı gösterme.',
        ],
      },
      {
        heading: 'Puanlar ve kodlar',
        items: [
          'Puanlar ve kodlar paraya çevrilemez, satılamaz ve devredilemez.',
          'Kod aldığında bedeli puanından ayrılır. Kodu iptal edersen ya da süresi dolarsa puanın geri gelir.',
          'Kod, kampanyaya katılan bir mekânda, o günkü kontenjan dolmadıysa bir kez kullanılır. Alkol ve tütün ödül olamaz.',
          'Silinen ya da gizlenen yorumun puanı geri alınır. Hesabını silersen puanların ve kodların da silinir.',
        ],
      },
      {
        heading: 'Değişiklikler ve uyuşmazlıklar',
        text: 'Koşulların güncel hâlini bu sayfada yayımlarız. Bu koşullara Türkiye Cumhuriyeti hukuku uygulanır. Tüketici hakem heyetlerine ve mahkemelere başvuru dahil, yasal hakların saklıdır.',
      },
    ],
  },
  en: {
    title: 'Terms of use',
    introduction:
      'Semt is a free service for discovering places in Istanbul, making reservations and earning rewards. By signing in you accept these terms.',
    sections: [
      {
        heading: 'Your account',
        text: "You must be 18, or have your guardian's consent, to open an account. It is yours alone: don't share your sign-in link or code. You can delete it at any time.",
      },
      {
        heading: 'Information about places',
        text: 'Hours, prices, menus and occupancy come from venues and from open sources such as OpenStreetMap, and may be out of date. Walking times are estimates. If you have an allergy or an access need, always ask the venue.',
      },
      {
        heading: 'Reservations',
        text: 'A request becomes a reservation when the venue confirms it. You can cancel in the app until 2 hours before it starts; after that, call the venue. The venue is responsible for the service you receive there.',
      },
      {
        heading: 'Reviews and photos',
        text: "What you post is yours, and you allow us to show it on Semt until you delete it. We don't tolerate objectionable content or abuse: we may remove content that breaks these rules and close its account. You can report a review and block its author.",
        items: [
          'Share only your own experience and your own photos.',
          "Don't post insults, threats, hate speech, or obscene or unlawful content.",
          "Don't advertise, publish other people's personal details or fake your location.",
        ],
      },
      {
        heading: 'Points and codes',
        items: [
          "Points and codes can't be exchanged for money, sold or transferred.",
          'Getting a code holds its cost. The points return if you cancel the code or it expires.',
          "A code works once, at a participating venue whose quota for the day isn't full. Alcohol and tobacco are never rewards.",
          'A deleted or hidden review loses its points. Deleting your account deletes your points and codes.',
        ],
      },
      {
        heading: 'Changes and disputes',
        text: 'We publish the current terms on this page. They are governed by the law of the Republic of Türkiye. Your statutory rights, including access to consumer arbitration committees and the courts, are unaffected.',
      },
    ],
  },
};
