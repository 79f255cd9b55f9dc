import type { Catalogue } from '../catalogue';

export const explore: Catalogue['explore'] = {
  search: { label: 'Ara', placeholder: 'Mekân, semt ya da mutfak', clear: 'Aramayı temizle' },
  allCategories: 'Tümü',
  view: { list: 'Liste', map: 'Harita' },
  filters: {
    title: 'Filtreler',
    titleWithCount: 'Filtreler ({{count}})',
    rightNow: 'Şu an',
    openNow: 'Şu an açık',
    notCrowded: 'Kalabalık değil',
    reservable: 'Rezervasyon alıyor',
    distance: 'Mesafe',
    amenities: 'Olanaklar',
    showResults: 'Sonuçları göster',
  },
  hiddenUnknown: {
    message: 'Listede {{subjects}} bilgisi olmayan yerler gösterilmiyor.',
    separator: ' ya da ',
    hours: 'çalışma saati',
    amenities: 'olanak',
    occupancy: 'doluluk',
  },
  map: {
    searchArea: 'Bu bölgede ara',
    area: 'Haritadaki bölge',
    clearArea: 'Bölge seçimini kaldır',
    showMore: 'Daha fazla yer göster',
  },
  errorTitle: 'Sonuçlar yüklenemedi',
  empty: {
    title: 'Sonuç bulunamadı',
    message: 'Farklı yazmayı ya da filtreleri azaltmayı dene.',
    action: 'Baştan başla',
  },
};
