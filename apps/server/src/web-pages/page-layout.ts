import type { Locale } from '@semt/domain';

import { html, Html } from '../html';
import type { PageContext, WebPage } from './page';
import { PAGE_STYLES } from './page-styles';
import { SKYLINE } from './skyline';

// The content security policy holds the hash of PAGE_STYLES, so the element must contain nothing else.
const STYLE_ELEMENT = new Html(`<style>${PAGE_STYLES}</style>`);

const FOOTER_LINKS: Record<string, Record<Locale, string>> = {
  '/support': { tr: 'Destek', en: 'Support' },
  '/terms': { tr: 'Koşullar', en: 'Terms' },
  '/privacy': { tr: 'Gizlilik', en: 'Privacy' },
  '/delete-account': { tr: 'Hesabı sil', en: 'Delete account' },
};

function renderLanguageLink({ request, locale }: PageContext): Html {
  const [otherLocale, label] = locale === 'tr' ? ['en', 'English'] : ['tr', 'Türkçe'];
  const query = new URLSearchParams(request.originalUrl.split('?')[1]);
  query.set('lang', otherLocale);
  return html`<a href="?${query.toString()}" lang="${otherLocale}">${label}</a>`;
}

export function renderLayout(context: PageContext, { title, head, cover, content }: WebPage): Html {
  const { locale } = context;
  const footerLinks = Object.entries(FOOTER_LINKS).map(
    ([path, labels]) => html`<a href="${path}?lang=${locale}">${labels[locale]}</a>`,
  );
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Semt</title>
        ${head} ${STYLE_ELEMENT}
      </head>
      <body>
        <header><span class="wordmark">Semt</span>${renderLanguageLink(context)}</header>
        <main>
          ${cover}
          <h1>${title}</h1>
          ${content}
        </main>
        ${SKYLINE}
        <footer><nav>${footerLinks}</nav></footer>
      </body>
    </html>`;
}
