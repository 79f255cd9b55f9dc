import type { OwnReview, Page, Review } from '@semt/domain';

import { createPage } from '../../http/paging';
import { getPublicName } from '../moderation/text-moderation';

export type ReviewRow = Omit<Review, 'photos' | 'authorName'> & { authorName: string };
export type PlaceNames = Pick<OwnReview, 'placeName' | 'placeEnglishName'>;
type MappedReview<Row> = Omit<Row, 'authorName'> & Pick<Review, 'photos' | 'authorName'>;

/** The ReviewRow of the `reviews` row in scope. */
export const REVIEW_COLUMNS = `
  reviews.id, reviews.user_id as "userId", reviews.place_id as "placeId", reviews.stars, reviews.text, reviews.tags,
  reviews.is_verified as verified, reviews.status, reviews.created_at as "createdAt",
  (select display_name from users where users.id = reviews.user_id) as "authorName",
  to_jsonb(array(
    select format_photo(photos) from photos where photos.review_id = reviews.id order by photos.sort_index
  )) as gallery`;

/** The PlaceNames of the `reviews` row in scope. */
export const PLACE_NAME_COLUMNS = `
  (select name from places where places.id = reviews.place_id) as "placeName",
  (select english_name from places where places.id = reviews.place_id) as "placeEnglishName"`;

export function mapReviewRow<Row extends ReviewRow>(row: Row): MappedReview<Row> {
  return { ...row, authorName: getPublicName(row.authorName), photos: row.gallery.map((photo) => photo.url) };
}

export function createReviewPage<Row extends ReviewRow>(rows: Row[]): Page<MappedReview<Row>> {
  const { items, nextCursor } = createPage(rows, (row) => [row.createdAt, row.id]);
  return { items: items.map(mapReviewRow), nextCursor };
}
