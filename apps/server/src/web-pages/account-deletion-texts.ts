import { EMAIL_CHALLENGE_TTL_MINUTES, type Locale } from '@semt/domain';

const ENGLISH_TEXTS = {
  title: 'Delete your account',
  introduction:
    "You can delete your Semt account here, without the app. We'll e-mail you a code to check that it's you.",
  consequences: {
    heading: 'What you will lose',
    text: "Deletion is immediate and can't be undone.",
    items: [
      'Your points, level, streak, badges and codes, including active ones',
      'Your reservations; venues are told that upcoming ones are cancelled',
      'Your reviews and their photos',
      'Your profile, favourites, visited places and saved routes',
    ],
  },
  emailLabel: 'E-mail address',
  emailHint: 'If you hid your address when signing in with Apple, use the one that Apple created for Semt.',
  sendCode: 'Send me a code',
  codeTitle: 'Check your mail',
  describeCodeDelivery: (email: string): string =>
    `We sent a code to ${email}. It is valid for ${EMAIL_CHALLENGE_TTL_MINUTES} minutes.`,
  codeLabel: 'Code from the e-mail',
  confirm: 'Delete my account permanently',
  requestNewCode: 'Request a new code',
  deletedTitle: 'Your account is deleted',
  deletedText: 'Thank you for exploring with Semt. You can start again with the same address whenever you like.',
  noAccountTitle: 'There is nothing to delete',
  noAccountText: 'This address has no Semt account. You may have signed up with another one.',
  errors: {
    invalidEmail: 'Enter a valid e-mail address.',
    invalidCode: 'This code is wrong or no longer valid. Check it, or request a new one.',
    rateLimited: "You've asked for too many codes. Try again in an hour.",
    mailUnavailable: "We couldn't send the e-mail. Try again in a few minutes.",
  },
};

export const DELETION_TEXTS: Record<Locale, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  tr: {
    title: 'Hesabını sil',
    introduction:
      'Semt hesabını uygulama olmadan buradan silebilirsin. Sen olduğunu doğrulamak için e-postana bir kod göndereceğiz.',
    consequences: {
      heading: 'Neler silinecek?',
      text: 'Hesabın hemen silinir ve geri getirilemez.',
      items: [
        'Puanların, seviyen, günlük serin, rozetlerin ve aktif olanlar dahil tüm kodların',
        'Rezervasyonların; yaklaşanların iptal edildiği mekânlara bildirilir',
        'Yorumların ve yorumlardaki fotoğrafların',
        'Profilin, favorilerin, gittiğin yerler ve kayıtlı rotaların',
      ],
    },
    emailLabel: 'E-posta adresin',
    emailHint: "Apple ile girerken adresini gizlediysen Apple'ın Semt için oluşturduğu adresi yaz.",
    sendCode: 'Kod gönder',
    codeTitle: 'E-postana bak',
    describeCodeDelivery: (email) =>
      `${email} adresine bir kod gönderdik. Kod ${EMAIL_CHALLENGE_TTL_MINUTES} dakika geçerli.`,
    codeLabel: 'E-postadaki kod',
    confirm: 'Hesabımı kalıcı olarak sil',
    requestNewCode: 'Yeni kod iste',
    deletedTitle: 'Hesabın silindi',
    deletedText: "Semt'le gezdiğin için teşekkürler. İstediğin zaman aynı adresle yeniden başlayabilirsin.",
    noAccountTitle: 'Silinecek bir hesap yok',
    noAccountText: 'Bu adrese bağlı bir Semt hesabı bulunmuyor. Başka bir adresle kaydolmuş olabilirsin.',
    errors: {
      invalidEmail: 'Geçerli bir e-posta adresi yaz.',
      invalidCode: 'Kod yanlış ya da artık geçerli değil. Kontrol et veya yeni kod iste.',
      rateLimited: 'Çok fazla kod istedin. Bir saat sonra yeniden dene.',
      mailUnavailable: 'E-postayı gönderemedik. Birkaç dakika sonra yeniden dene.',
    },
  },
};
