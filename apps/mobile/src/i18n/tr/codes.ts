import type { Catalogue } from '../catalogue';

export const codes: Catalogue['codes'] = {
  title: 'Kodun',
  errorTitle: 'Kodun yüklenemedi',
  qrLabel: 'Karekod',
  instruction: 'Siparişten önce görevliye göster. İnternet gerekmez.',
  timeLeft: 'Kalan süre',
  countdownWithDays_one: '{{count}} gün {{time}}',
  countdownWithDays_other: '{{count}} gün {{time}}',
  validUntil: 'Son kullanım: {{date}}',
  openCampaign: 'Kampanyayı gör',
  statuses: { active: 'Aktif', redeemed: 'Kullanıldı', expired: 'Süresi doldu', cancelled: 'İptal edildi' },
  spent: 'Keyfini çıkar! Bu ödül için {{points}} harcadın.',
  released: '{{points}} kartına geri döndü.',
  cancellation: {
    action: 'Kodu iptal et',
    title: 'Kod iptal edilsin mi?',
    message: 'Kod artık kullanılamaz, {{points}} kartına geri döner.',
    confirm: 'Evet, iptal et',
    keep: 'Hayır, kalsın',
  },
  list: {
    title: 'Kodlarım',
    link: 'Aktif kodlarım',
    tabs: { active: 'Aktif', past: 'Geçmiş' },
    errorTitle: 'Kodların yüklenemedi',
    otherVenues_one: 've {{count}} mekân daha',
    otherVenues_other: 've {{count}} mekân daha',
    noActive: {
      title: 'Aktif kodun yok',
      message: 'Bir kampanya seç, puanlarınla kodunu al.',
      action: 'Kampanyalara bak',
    },
    noPast: {
      title: 'Geçmiş kodun yok',
      message: 'Kullandığın, iptal ettiğin ya da süresi dolan kodlar burada görünür.',
    },
  },
};
