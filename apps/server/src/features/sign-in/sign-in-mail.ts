import { EMAIL_CHALLENGE_TTL_MINUTES, type Locale } from '@semt/domain';

import type { MailContent } from '../../mail/mail-layout';
import type { ChallengeSecrets } from '../email-challenges/email-challenges.service';

export const SIGN_IN_LINK_PATH = '/auth/link';

const ENGLISH_TEXTS = {
  subject: 'Sign in to Semt',
  heading: 'Istanbul is waiting',
  introduction: `Tap the button on your phone to sign in. The link and the code are valid for ${EMAIL_CHALLENGE_TTL_MINUTES} minutes and sign you in once.`,
  buttonLabel: 'Sign in to Semt',
  codeLabel: 'Reading this on another device? Type this code on the sign-in screen',
  footer: "If you didn't ask to sign in, you can ignore this e-mail. Never share the link or the code.",
};

const TEXTS: Record<Locale, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  tr: {
    subject: 'Semt giriş bağlantın',
    heading: 'İstanbul seni bekliyor',
    introduction: `Giriş yapmak için telefonundan düğmeye dokun. Bağlantı ve kod tek kullanımlık, ${EMAIL_CHALLENGE_TTL_MINUTES} dakika geçerli.`,
    buttonLabel: "Semt'e giriş yap",
    codeLabel: 'E-postayı başka bir cihazda mı açtın? Giriş ekranına bu kodu yaz',
    footer: 'Bu isteği sen yapmadıysan e-postayı yok sayabilirsin. Bağlantıyı ve kodu kimseyle paylaşma.',
  },
};

export function createSignInMail(locale: Locale, publicUrl: string, { token, code }: ChallengeSecrets): MailContent {
  const { introduction, buttonLabel, codeLabel, ...texts } = TEXTS[locale];
  return {
    ...texts,
    locale,
    paragraphs: [introduction],
    button: { label: buttonLabel, url: `${publicUrl}${SIGN_IN_LINK_PATH}?token=${token}` },
    code: { label: codeLabel, value: code },
  };
}
