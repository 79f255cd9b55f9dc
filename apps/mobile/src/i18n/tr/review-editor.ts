import type { Catalogue } from '../catalogue';

export const reviewEditor: Catalogue['reviewEditor'] = {
  errorTitle: 'Yorum formu yüklenemedi',
  stars: {
    prompt: 'Nasıldı?',
    missing: 'Kaç yıldız verdiğini seç.',
    1: 'Kötüydü',
    2: 'Pek sevmedim',
    3: 'İdare eder',
    4: 'Çok iyiydi',
    5: 'Bayıldım',
  },
  text: {
    label: 'Deneyimin',
    placeholder: 'Aklında ne kaldı? Gidecek olanlar neyi bilmeli?',
    counter: '{{length}}/{{maxTextLength}}',
    shortCounter: '{{length}}/{{maxTextLength}} · en az {{minTextLength}} karakter',
    invalid: '{{length}}/{{maxTextLength}} · En az {{minTextLength}}, en çok {{maxTextLength}} karakter yaz.',
  },
  photos: {
    title: 'Fotoğraflar',
    hint: 'En çok {{maxPhotoCount}} tane. Çekmek için kamera izni gerekir.',
    library: 'Galeri',
    camera: 'Kamera',
    remove: '{{position}}. fotoğrafı kaldır',
    preparing: 'Fotoğrafların hazırlanıyor…',
    uploading: 'Fotoğraf yükleniyor ({{position}}/{{total}})…',
    cameraDenied: 'Kamera izni kapalı. Ayarlar’dan izin ver ya da galeriden seç.',
    unreadable: 'Seçtiğin dosyalardan biri fotoğraf olarak açılamadı, onu eklemedik.',
    pickerFailed: 'Fotoğraf eklenemedi. Tekrar dene ya da başka birini seç.',
    rejected: '{{position}}. dosya fotoğraf olarak açılamadı. Paylaşmak için onu kaldır.',
  },
  tags: { title: 'Nasıl bir yer?', hint: 'İstersen seç; başkalarının burayı bulmasına yardım eder.' },
  terms: {
    notice: 'Yorumlar herkese açıktır. Paylaşarak kullanım koşullarını kabul etmiş olursun.',
    link: 'Koşulları oku',
  },
  earnings: { label: 'Kazanacağın', points: '{{points}} puan' },
  post: 'Yorumu paylaş',
  invalid: 'Paylaşmak için yukarıda işaretli alanları düzelt.',
  draftKept: 'Taslağın duruyor.',
  saved: {
    title: 'Yorumun',
    published: 'Yorumun yayında. Eline sağlık!',
    deleted: 'Yorumunu sildin. Aynı yere 30 günde bir yorum yazılabilir.',
    done: 'Tamam',
  },
};
