import type { Catalogue } from '../catalogue';

export const reviews: Catalogue['reviews'] = {
  title: 'Yorumlar',
  tile: 'Yorum yaz',
  write: 'Yorum yaz',
  continueDraft: 'Taslağına devam et',
  errorTitle: 'Yorumlar yüklenemedi',
  anonymousAuthor: 'Semt gezgini',
  verified: 'Doğrulanmış ziyaret',
  nextReview: 'Buraya {{dateTime}} itibarıyla yeniden yorum yazabilirsin.',
  stars_one: '{{count, number}} yıldız',
  stars_other: '{{count, number}} yıldız',
  count_one: '{{count, number}} yorum',
  count_other: '{{count, number}} yorum',
  empty: { title: 'Henüz yorum yok', message: 'Yolun düştüyse ilk yorumu sen yaz, {{points}} puan kazan.' },
  allBlocked: { title: 'Gösterilecek yorum yok', message: 'Engellediğin kişilerin yorumlarını göstermiyoruz.' },
  status: {
    visible: 'Yayında · {{date}}',
    pending: 'Onay bekliyor. Onaylanınca yayımlanır, puanını da o zaman alırsın.',
    hidden: 'Moderatör bu yorumu gizledi. Yalnızca sen görüyorsun; puan kazandırmıyor.',
  },
  menu: { title: 'Şikâyet et ya da engelle' },
  report: {
    title: 'Yorumu şikâyet et',
    message: 'Sorun ne? Yorumu yazan, kimin şikâyet ettiğini görmez.',
    reasons: {
      spam: 'Spam ya da reklam',
      offensive: 'Hakaret ya da nefret',
      fake: 'Sahte ya da yanıltıcı',
      unrelated: 'Burayla ilgisi yok',
      personalData: 'Kişisel bilgi içeriyor',
      photo: 'Uygunsuz fotoğraf',
      other: 'Başka bir neden',
    },
    confirm: 'Şikâyeti gönder',
    done: 'Teşekkürler, ekibimiz inceleyecek.',
  },
  block: {
    title: 'Kullanıcıyı engelle',
    message:
      '{{name}} adlı kullanıcının yorumlarını artık görmezsin. Ona haber gitmez; engeli profilinden kaldırabilirsin.',
    confirm: 'Engelle',
    done: 'Kullanıcı engellendi',
  },
  delete: {
    action: 'Yorumu sil',
    title: 'Yorum silinsin mi?',
    paidMessage: 'Yazdıkların ve fotoğrafların silinir, bu yorumla kazandığın {{points}} puan geri alınır.',
    unpaidMessage: 'Yazdıkların ve fotoğrafların silinir. Puanın değişmez.',
    confirm: 'Sil',
    done: 'Yorum silindi',
  },
  own: {
    title: 'Yorumlarım',
    emptyTitle: 'Henüz yorum yazmadın',
    emptyMessage: 'Gittiğin bir yeri anlat, her yorumla {{points}} puan kazan.',
    emptyAction: 'Bir yer bul',
  },
  blockedUsers: {
    title: 'Engellediklerim',
    errorTitle: 'Engellediğin kişiler yüklenemedi',
    emptyTitle: 'Kimseyi engellemedin',
    emptyMessage: 'Birini engellemek için yorumunun yanındaki menüye dokun.',
    since: '{{date}} tarihinde engelledin',
    unblock: 'Engeli kaldır',
    unblocked: 'Engel kaldırıldı',
  },
};

export const photoViewer: Catalogue['photoViewer'] = {
  position: 'Fotoğraf {{position}}/{{total}}',
  back: 'Önceki fotoğraf',
  forward: 'Sonraki fotoğraf',
  loadFailed: 'Bu fotoğraf yüklenemedi.',
};
