import type { Catalogue } from '../catalogue';

export const location: Catalogue['location'] = {
  primer: {
    title: 'Çevrende neler var?',
    message: 'Konumunu yalnızca uygulama açıkken, yakınındaki yerleri ve mesafeleri göstermek için kullanırız.',
    action: 'Konumumu kullan',
  },
  off: {
    prompt: 'Konum kapalı. Paylaşırsan önce en yakın yerleri görürsün.',
    denied: 'Konum kapalı. En yakın yerleri görmek için Ayarlar’dan izin ver.',
    unavailable: 'Konumun bulunamadı. Konum servislerinin açık olduğundan emin ol.',
    outsideCity: 'İstanbul dışında olduğun için mesafeler gösterilmiyor.',
  },
  ratingOrder: 'Puana göre sıraladık.',
  turnOn: 'Konumu aç',
};
