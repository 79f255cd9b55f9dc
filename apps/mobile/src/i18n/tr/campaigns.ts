import type { Catalogue } from '../catalogue';

export const campaigns: Catalogue['campaigns'] = {
  title: 'Kampanya',
  errorTitle: 'Kampanya yüklenemedi',
  listErrorTitle: 'Kampanyalar yüklenemedi',
  nearby: { title: 'Yakınındaki kampanyalar', subtitle: 'Puanlarını ikrama çevir' },
  empty: { title: 'Şu an kampanya yok', message: 'Puan biriktirmeye devam et. Yeni kampanyalar burada görünecek.' },
  moreVenues: '{{name}} ve {{count}} mekân daha',
  period: { scheduled: 'Başlangıç: {{date}}', active: 'Bitiş: {{date}}', ended: 'Sona erdi: {{date}}' },
  codeLifetimeHours_one: 'Kod {{count}} saat geçerli',
  codeLifetimeHours_other: 'Kod {{count}} saat geçerli',
  codeLifetimeDays: 'Kod {{count}} gün geçerli',
  refundNote: 'Kullanmazsan puanların geri gelir.',
  venues: {
    title: 'Geçerli olduğu mekânlar',
    full: 'Bugün doldu',
    allFull: 'Tüm mekânlarda bugünün kontenjanı doldu. Kontenjanlar gece yarısı yenilenir.',
    showAll: '{{count}} mekânın tümünü göster',
  },
  balance: 'Kartında {{points}} var',
  missing: '{{points}} daha gerekiyor',
  getCode: 'Kodu al',
  showCode: 'Kodumu göster',
  confirmation: { title: 'Kod {{points}} karşılığında alınsın mı?', confirm: 'Evet, kodu al' },
};
