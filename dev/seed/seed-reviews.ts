// Only the fictional venues get reviews: a real sight has no invented rating.

import { VENUE_CATEGORIES } from '@semt/domain';
import type { Dependencies } from '@semt/server/dependencies';
import { createReview } from '@semt/server/features/reviews/reviews.service';
import { verifyLocation } from '@semt/server/features/verifications/verifications.service';
import { z } from 'zod';

import { getCyclicItem } from './cyclic-item';
import { rewindClock, runOldestFirst, type SampleEvent } from './past-clock';
import { SAMPLE_VENUES, type SampleVenue } from './sample-venues';
import type { SampleAccounts } from './seed-accounts';
import { getRowByName, readTable } from './table-reader';

interface SampleReview {
  userId: string;
  venue: SampleVenue;
  textIndex: number;
  ageDays: number;
  isVerified: boolean;
}

const REVIEW_TEXTS = readTable(
  'review-texts.csv',
  z.object({ category: z.enum(VENUE_CATEGORIES), stars: z.coerce.number(), text: z.string() }),
);

const EXPLORER_VENUE_NAMES = [
  'Tekir Pencere',
  'Palamar Kahve',
  'Bostan Komşusu',
  'Çarşı Kazanı',
  'Cumbalı Ayva',
  'Üç Top Dondurma',
  'Şamandıra Kahve',
  'Filiz ve Nohut',
];

/** A venue has more reviews the more features it has enabled, and none without any. */
function countResidentReviews({ features }: SampleVenue): number {
  return Object.values(features).filter(Boolean).length;
}

function listResidentReviews(residentIds: string[]): SampleReview[] {
  return SAMPLE_VENUES.flatMap((venue, venueIndex) =>
    Array.from({ length: countResidentReviews(venue) }, (_, reviewIndex) => ({
      userId: getCyclicItem(residentIds, venueIndex + 3 * reviewIndex),
      venue,
      textIndex: venueIndex + reviewIndex,
      ageDays: 1 + ((venueIndex + 17 * reviewIndex) % 60),
      isVerified: reviewIndex === 2,
    })),
  );
}

function listExplorerReviews(userId: string): SampleReview[] {
  return EXPLORER_VENUE_NAMES.map((name, index) => {
    const venue = getRowByName(SAMPLE_VENUES, name);
    const textIndex = SAMPLE_VENUES.indexOf(venue) + countResidentReviews(venue);
    return { userId, venue, textIndex, ageDays: 2 + 3 * index, isVerified: true };
  });
}

async function postReview(dependencies: Dependencies, review: SampleReview): Promise<void> {
  const { userId, venue } = review;
  const pastDependencies = rewindClock(dependencies, review.ageDays);
  if (review.isVerified) {
    await verifyLocation(pastDependencies, userId, venue.id, { lat: venue.lat, lng: venue.lng, accuracyMeters: 20 });
  }
  const texts = REVIEW_TEXTS.filter(({ category }) => category === venue.category);
  const { stars, text } = getCyclicItem(texts, review.textIndex);
  await createReview(pastDependencies, { userId, placeId: venue.id }, { stars, text, tags: [], photoIds: [] });
}

function createReviewEvent(dependencies: Dependencies, review: SampleReview): SampleEvent {
  return { ageDays: review.ageDays, run: () => postReview(dependencies, review) };
}

export function listExplorerReviewEvents(dependencies: Dependencies, { explorerId }: SampleAccounts): SampleEvent[] {
  return listExplorerReviews(explorerId).map((review) => createReviewEvent(dependencies, review));
}

export async function seedResidentReviews(dependencies: Dependencies, { residentIds }: SampleAccounts): Promise<void> {
  const reviews = listResidentReviews(residentIds);
  const eventsByAuthor = residentIds.map((residentId) =>
    reviews.filter(({ userId }) => userId === residentId).map((review) => createReviewEvent(dependencies, review)),
  );
  await Promise.all(eventsByAuthor.map(runOldestFirst));
}
