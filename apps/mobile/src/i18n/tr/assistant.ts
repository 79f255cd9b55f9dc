import type { Catalogue } from '../catalogue';

export const assistant: Catalogue['assistant'] = {
  welcome: {
    title: 'Bugün canın ne istiyor?',
    message: 'Arkadaşına yazar gibi yaz. Sevmediklerini de söyle, bir daha karşına çıkarmayayım.',
  },
  examples: {
    work: 'Kadıköy’de çalışmalık sakin bir kafe',
    dinner: 'Manzaralı bir akşam yemeği',
    nearby: 'Yakınımdaki müzeler',
    day: 'Sultanahmet’te bir gün planla',
  },
  guest: {
    message: 'Giriş yap; asistan zevkine uyan yerleri bulsun, yürüyerek gezeceğin bir gün planlasın.',
    action: 'Sormak için giriş yap',
  },
  input: { label: 'Asistana mesaj', placeholder: 'Nasıl bir yer arıyorsun?', send: 'Gönder' },
  typing: 'Asistan yazıyor',
  newChat: 'Yeni sohbet',
  cleared: 'Sohbet temizlendi',
  criteria: { nearby: 'Yakınımda', openNow: 'Şu an açık', landmark: '{{name}} yakını', excluded: '{{name}} hariç' },
  shores: { Europe: 'Avrupa Yakası', Asia: 'Anadolu Yakası' },
  unconfirmed: 'Bilgi yok: {{labels}}',
  dislikeUndone: 'Geri aldım. Bunları yine önerebilirim.',
  followUps: { closer: 'Daha yakın', cheaper: 'Daha ucuz', more: 'Başka' },
  unavailable: { title: 'Asistana ulaşılamıyor, aramayı dene', action: 'Keşfet’e git' },
};
