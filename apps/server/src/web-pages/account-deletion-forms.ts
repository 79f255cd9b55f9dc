import type { Locale } from '@semt/domain';

import { html, type Html } from '../html';
import { DELETION_TEXTS } from './account-deletion-texts';
import { renderSection } from './document-page';
import type { WebPage } from './page';

export function renderEmailForm(locale: Locale, email: string, errorText?: string): WebPage {
  const texts = DELETION_TEXTS[locale];
  const content = html`<p>${texts.introduction}</p>
    <section class="card">${renderSection(texts.consequences)}</section>
    <form method="post">
      <label for="email">${texts.emailLabel}</label>
      <input id="email" name="email" type="email" value="${email}" autocomplete="email" maxlength="254" required />
      ${renderError(errorText)}
      <button class="button">${texts.sendCode}</button>
    </form>
    <p class="muted">${texts.emailHint}</p>`;
  return { title: texts.title, content };
}

export function renderCodeForm(locale: Locale, email: string, errorText?: string): WebPage {
  const texts = DELETION_TEXTS[locale];
  const content = html`<p>${texts.describeCodeDelivery(email)}</p>
    <form method="post">
      <input name="email" value="${email}" type="hidden" />
      <label for="code">${texts.codeLabel}</label>
      <input
        id="code"
        name="verificationCode"
        autocomplete="one-time-code"
        autocapitalize="characters"
        spellcheck="false"
        maxlength="64"
        required
      />
      ${renderError(errorText)}
      <button class="button danger">${texts.confirm}</button>
    </form>
    <p class="muted">${texts.consequences.text}</p>
    <p><a href="?lang=${locale}">${texts.requestNewCode}</a></p>`;
  return { title: texts.codeTitle, content };
}

function renderError(errorText: string | undefined): Html | undefined {
  return errorText ? html`<p class="error" role="alert">${errorText}</p>` : undefined;
}
