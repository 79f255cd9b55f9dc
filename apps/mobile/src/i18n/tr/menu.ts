import type { Catalogue } from '../catalogue';

export const menu: Catalogue['menu'] = {
  title: 'Menü',
  errorTitle: 'Menü yüklenemedi',
  empty: { title: 'Menü hazırlanıyor', message: 'Mekân henüz menüsüne ürün eklemedi.' },
  updated: 'Son güncelleme: {{date}}',
  notDeclared: 'Beyan edilmemiş',
  noneDeclared: 'Beyana göre yok',
  allergens: 'Alerjen',
  disclaimer: 'Alerjen bilgileri mekânın beyanıdır. Alerjin varsa mutlaka çalışanlara danış.',
  filter: {
    title: 'Kaçındığın alerjenler',
    titleWithCount: 'Kaçındığın alerjenler ({{count}})',
    explanation: 'Seçtiklerini içeren ürünler gizlenir. Beyanı olmayanlar uyarıyla birlikte listede kalır.',
    showMenu: 'Menüyü göster',
    hidden_one: 'Kaçındığın alerjenleri ({{allergens}}) içeren {{count}} ürün gizlendi.',
    hidden_other: 'Kaçındığın alerjenleri ({{allergens}}) içeren {{count}} ürün gizlendi.',
  },
};
