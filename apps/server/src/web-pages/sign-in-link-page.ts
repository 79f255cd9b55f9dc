import { EMAIL_CHALLENGE_TTL_MINUTES, type Locale } from '@semt/domain';

import { html } from '../html';
import { renderSection } from './document-page';
import type { PageContext, WebPage } from './page';

const ENGLISH_TEXTS = {
  title: 'One more tap',
  introduction: `Open the app to finish signing in. The link works once, within ${EMAIL_CHALLENGE_TTL_MINUTES} minutes of being sent.`,
  buttonLabel: 'Open Semt',
  otherDevice: {
    heading: 'Signing in somewhere else?',
    text: 'If Semt is on another device, or you use the venue panel, type the code from the e-mail on the sign-in screen.',
  },
  incompleteTitle: 'This link is incomplete',
  incompleteText: 'Tap the button in the e-mail again, or type its code on the sign-in screen.',
};

const TEXTS: Record<Locale, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  tr: {
    title: 'Bir adım kaldı',
    introduction: `Girişi tamamlamak için uygulamayı aç. Bağlantı tek kullanımlık ve gönderildikten sonra ${EMAIL_CHALLENGE_TTL_MINUTES} dakika geçerli.`,
    buttonLabel: "Semt'i aç",
    otherDevice: {
      heading: 'Başka yerden mi giriyorsun?',
      text: 'Semt başka bir cihazındaysa ya da mekân panelini kullanıyorsan e-postadaki kodu giriş ekranına yaz.',
    },
    incompleteTitle: 'Bu bağlantı eksik',
    incompleteText: 'E-postadaki düğmeye yeniden dokun ya da kodu giriş ekranına yaz.',
  },
};

/** Passes the token to the app without reading its challenge, because mail scanners also request this page. */
export function renderSignInLinkPage({ dependencies, request, locale }: PageContext): WebPage {
  const texts = TEXTS[locale];
  const { token } = request.query;
  if (typeof token !== 'string' || token === '') {
    return { status: 422, title: texts.incompleteTitle, content: html`<p>${texts.incompleteText}</p>` };
  }

  const appLink = `${dependencies.configuration.appLinkBase}auth/link?${new URLSearchParams({ token })}`;
  return {
    title: texts.title,
    head: html`<meta name="robots" content="noindex" />`,
    content: html`<p>${texts.introduction}</p>
      <a class="button" href="${appLink}">${texts.buttonLabel}</a>
      <section class="card">${renderSection(texts.otherDevice)}</section>`,
  };
}
