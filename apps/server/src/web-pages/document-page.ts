import type { Locale } from '@semt/domain';

import { html, type Html } from '../html';
import type { PageContext, WebPage } from './page';

interface DocumentSection {
  heading: string;
  text?: string;
  items?: string[];
}

export type LocalizedDocument = Record<Locale, { title: string; introduction: string; sections: DocumentSection[] }>;

const CONTACT_HEADINGS: Record<Locale, string> = {
  tr: 'Hizmet sağlayıcı ve veri sorumlusu',
  en: 'Service provider and data controller',
};

export function renderSection({ heading, text, items }: DocumentSection): Html {
  const listItems = items?.map((item) => html`<li>${item}</li>`);
  return html`<h2>${heading}</h2>
    ${text && html`<p>${text}</p>`}
    ${
      listItems &&
      html`<ul>
        ${listItems}
      </ul>`
    }`;
}

export function createDocumentRenderer(document: LocalizedDocument): (context: PageContext) => WebPage {
  return ({ dependencies, locale }) => {
    const { dataController, supportEmail } = dependencies.configuration;
    const { title, introduction, sections } = document[locale];
    const content = html`<p>${introduction}</p>
      <section class="card">
        ${renderSection({ heading: CONTACT_HEADINGS[locale], text: dataController })}
        <p><a href="mailto:${supportEmail}">${supportEmail}</a></p>
      </section>
      ${sections.map(renderSection)}`;
    return { title, content };
  };
}
