import type { Catalogue } from '../catalogue';

export const common: Catalogue['common'] = {
  appName: 'Semt',
  back: 'Geri',
  cancel: 'Vazgeç',
  clear: 'Temizle',
  close: 'Kapat',
  loading: 'Yükleniyor',
  openSettings: 'Ayarları aç',
  refresh: 'Yenile',
  retry: 'Tekrar dene',
  save: 'Kaydet',
  share: 'Paylaş',
  undo: 'Geri al',
  linkFailed: 'Telefonunda bunu açabilecek bir uygulama yok.',
  offlineMessage: '{{errorTitle}}. Bağlantını kontrol edip tekrar dene.',
  dates: { today: 'Bugün', tomorrow: 'Yarın', closed: 'Kapalı' },
  tabs: { home: 'Ana sayfa', explore: 'Keşfet', assistant: 'Asistan', rewards: 'Ödüller', profile: 'Profil' },
  stale: {
    offline: 'Çevrimdışısın. En son {{age}} güncellendi.',
    failed: 'Yenilenemedi. En son {{age}} güncellendi.',
  },
  discard: {
    title: 'Kaydetmeden çıkılsın mı?',
    message: 'Buraya yazdıkların silinecek.',
    confirm: 'Çık',
    cancel: 'Düzenlemeye devam et',
  },
  notFound: {
    title: 'Burası çıkmaz sokak',
    message: 'Bağlantı eskimiş ya da sayfa taşınmış olabilir.',
    action: 'Ana sayfaya dön',
  },
  crash: { title: 'Bir şeyler ters gitti', message: 'Bu ekran açılırken bir sorun çıktı.' },
};
