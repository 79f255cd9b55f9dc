import { EMAIL_CHALLENGE_TTL_MINUTES, type Locale } from '@semt/domain';

import type { MailContent } from '../../mail/mail-layout';

const ENGLISH_TEXTS = {
  subject: 'Confirm deleting your Semt account',
  heading: 'Delete your account?',
  paragraphs: [
    'We received a request to delete the Semt account of this address. Its points, codes, reservations, reviews and saved places will be lost permanently.',
  ],
  codeLabel: `To confirm, type this code on the deletion page within ${EMAIL_CHALLENGE_TTL_MINUTES} minutes`,
  footer: "If you didn't ask for this, ignore this e-mail and nothing will be deleted. Never share the code.",
};

const TEXTS: Record<Locale, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  tr: {
    subject: 'Semt hesabını silme kodun',
    heading: 'Hesabın silinsin mi?',
    paragraphs: [
      'Bu adrese bağlı Semt hesabının silinmesi istendi. Onaylarsan puanların, kodların, rezervasyonların, yorumların ve kaydettiğin yerler kalıcı olarak silinir.',
    ],
    codeLabel: `Onaylamak için bu kodu ${EMAIL_CHALLENGE_TTL_MINUTES} dakika içinde hesap silme sayfasına yaz`,
    footer: 'Bu isteği sen yapmadıysan e-postayı yok say; hiçbir şey silinmez. Kodu kimseyle paylaşma.',
  },
};

export function createDeletionMail(locale: Locale, code: string): MailContent {
  const { codeLabel, ...texts } = TEXTS[locale];
  return { ...texts, locale, code: { label: codeLabel, value: code } };
}
