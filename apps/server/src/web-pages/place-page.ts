import { idSchema, VOCABULARY_LABELS, type Locale, type Photo, type PlaceSummary } from '@semt/domain';

import { listPlaceSummaries } from '../features/places/places.queries';
import { html, type Html } from '../html';
import type { PageContext, WebPage } from './page';

const ENGLISH_TEXTS = {
  noReviews: 'No reviews yet',
  formatRating: (rating: string, count: number): string =>
    `${rating} out of 5 · ${count} ${count === 1 ? 'review' : 'reviews'}`,
  buttonLabel: 'Open in the app',
  invitation: 'Semt helps you decide where to go in Istanbul. Save this place, or add it to your day, in the app.',
  dataCredit: 'Includes data © OpenStreetMap contributors',
  notFoundTitle: "We couldn't find this place",
  notFoundText: 'The link may be incomplete. Ask for it again, or search for the place in the app.',
};

const TEXTS: Record<Locale, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  tr: {
    noReviews: 'Henüz yorum yok',
    formatRating: (rating, count) => `5 üzerinden ${rating} · ${count} yorum`,
    buttonLabel: 'Uygulamada aç',
    invitation: "Semt, İstanbul'da nereye gideceğini bulmana yardım eder. Burayı uygulamada kaydet ya da rotana ekle.",
    dataCredit: '© OpenStreetMap katkıcılarının verilerini içerir',
    notFoundTitle: 'Bu yeri bulamadık',
    notFoundText: 'Bağlantı eksik olabilir. Yeniden iste ya da yeri uygulamada ara.',
  },
};

function describePlace({ category, neighbourhood, district }: PlaceSummary, locale: Locale): string {
  return `${VOCABULARY_LABELS[locale].category[category]} · ${[neighbourhood, district].filter(Boolean).join(', ')}`;
}

function describeRating({ ratingAvg, ratingCount }: PlaceSummary, locale: Locale): string {
  const rating = ratingAvg.toLocaleString(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  return ratingCount === 0 ? TEXTS[locale].noReviews : TEXTS[locale].formatRating(rating, ratingCount);
}

function renderOpenGraphTags(properties: Record<string, string | null>): Html {
  const tags = Object.entries(properties).map(
    ([name, value]) => value && html`<meta property="og:${name}" content="${value}" />`,
  );
  return html`${tags}`;
}

function renderCover({ url, credit }: Photo): Html {
  const creditText = [credit?.author, credit?.licence].filter(Boolean).join(' · ');
  const caption = credit?.sourceUrl ? html`<a href="${credit.sourceUrl}">${creditText}</a>` : creditText;
  return html`<figure>
    <img src="${url}" alt="" />
    <figcaption class="muted">${caption}</figcaption>
  </figure>`;
}

/** The page that a shared link shows where the app does not open it. */
export async function renderPlacePage({ dependencies, request, locale }: PageContext): Promise<WebPage> {
  const { pool, clock, configuration } = dependencies;
  const texts = TEXTS[locale];
  const placeId = idSchema.safeParse(request.params.id).data;
  const [place] = placeId ? await listPlaceSummaries(pool, [placeId], clock.now()) : [];
  if (!place) {
    return { status: 404, title: texts.notFoundTitle, content: html`<p>${texts.notFoundText}</p>` };
  }

  const title = (locale === 'en' && place.englishName) || place.name;
  const description = describePlace(place, locale);
  return {
    title,
    head: renderOpenGraphTags({
      site_name: 'Semt',
      type: 'website',
      title,
      description,
      url: `${configuration.publicUrl}/place/${place.id}`,
      image: place.coverPhoto && `${configuration.publicUrl}${place.coverPhoto.url}`,
    }),
    cover: place.coverPhoto ? renderCover(place.coverPhoto) : undefined,
    content: html`<p>${description}<br />${describeRating(place, locale)}</p>
      <p class="chips">${place.tags.map((tag) => html`<span>${VOCABULARY_LABELS[locale].tag[tag]}</span>`)}</p>
      <a class="button" href="${configuration.appLinkBase}place/${place.id}">${texts.buttonLabel}</a>
      <p class="muted">${texts.invitation}</p>
      <p class="muted"><a href="https://www.openstreetmap.org/copyright">${texts.dataCredit}</a></p>`,
  };
}
