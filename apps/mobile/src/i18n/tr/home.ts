import type { Catalogue } from '../catalogue';

export const home: Catalogue['home'] = {
  greeting: { morning: 'Günaydın', afternoon: 'İyi günler', evening: 'İyi akşamlar' },
  headline: 'Bugün nereye?',
  search: 'İstanbul’da ara',
  popular: { title: 'İstanbul’un gözdeleri', subtitle: 'Şehrin en bilinen, en sevilen yerleri' },
  recommended: { title: 'Sana özel', subtitle: 'Zevkine göre seçtik' },
  nearby: { title: 'Şu an yakınında', subtitle: 'Uzağa gitmene gerek yok' },
  errorTitle: 'Öneriler yüklenemedi',
  empty: { title: 'Henüz önerimiz yok', message: 'Aşağı çekip yenile ya da Keşfet’te ara.' },
};
