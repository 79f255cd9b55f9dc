import type { Catalogue } from '../catalogue';

export const place: Catalogue['place'] = {
  errorTitle: 'Bu yerin bilgileri yüklenemedi',
  notFound: {
    title: 'Bu yeri bulamadık',
    message: 'Bağlantı hatalı ya da eskimiş olabilir.',
    action: 'Başka yerler keşfet',
  },
  archived: 'Bu yer artık listelenmiyor, kapanmış olabilir.',
  overview: 'Genel bakış',
  directions: 'Yol tarifi',
  photo: {
    credit: 'Fotoğraf: {{credit}}',
    label: '{{name}}, fotoğraf {{position}}/{{total}}',
  },
  rating: {
    none: 'Henüz yorum yok',
    label_one: '{{count}} yorum, ortalama {{rating}} yıldız',
    label_other: '{{count}} yorum, ortalama {{rating}} yıldız',
  },
  hours: {
    title: 'Çalışma saatleri',
    unknown: 'Saat bilgisi yok',
    unknownHint: 'Buranın saatleri elimizde yok. Gitmeden önce kontrol et.',
    open: 'Açık · kapanış {{time}}',
    closed: 'Kapalı · açılış {{time}}',
    allDay: '24 saat açık',
    closedAllDay: 'Kapalı',
    everyDay: 'Her gün',
    today: '{{weekday}} (bugün)',
  },
  occupancy: {
    title: 'Doluluk',
    unknown: 'Bilinmiyor',
    unknownHint: 'Mekân son bir saatte bilgi paylaşmadı',
    updated: 'Son güncelleme: {{age}}',
  },
  amenities: 'Olanaklar',
  transit: {
    title: 'Ulaşım',
    subtitle: 'Yürüme mesafeleri tahminidir',
    distance: '~{{distance}}',
  },
  contact: { title: 'Adres ve iletişim', address: 'Yol tarifi al', call: 'Ara', website: 'Web sitesi' },
  dataCredit: '© OpenStreetMap katkıcılarının verilerini içerir',
};
