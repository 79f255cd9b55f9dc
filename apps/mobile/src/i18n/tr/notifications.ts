import type { Catalogue } from '../catalogue';

export const notifications: Catalogue['notifications'] = {
  title: 'Bildirimler',
  errorTitle: 'Ayarların yüklenemedi',
  channelName: 'Rezervasyonlar ve kodlar',
  footnote: 'Bu tercihler giriş yaptığın bütün telefonlarda geçerli.',
  primer: {
    title: 'Yanıtı anında öğren',
    message: 'Mekân yanıt verince haber verelim, vakti yaklaşınca hatırlatalım. Reklam göndermeyiz.',
    action: 'Bildirimleri aç',
  },
  denied: 'Bu telefonda bildirimler kapalı. Mekânın yanıtını Semt’i açtığında görürsün.',
  settings: {
    reservationUpdates: {
      title: 'Rezervasyon durumu',
      subtitle: 'Mekân yanıtlayınca ya da iptal edince',
    },
    reservationReminders: { title: 'Rezervasyon hatırlatması', subtitle: 'Onaylanan rezervasyondan 3 saat önce' },
    codeReminders: { title: 'Kod hatırlatması', subtitle: 'Kodun süresi dolmadan 1 saat önce' },
  },
};
