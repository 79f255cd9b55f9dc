import type {
  AssistantAnswer,
  Badge,
  BlockedUser,
  Campaign,
  Code,
  MenuItem,
  OwnReview,
  Place,
  PointTransaction,
  Reservation,
  SavedRoute,
  Streak,
  User,
} from '@semt/domain';

import { FakeClock } from '../server/fake-clock';

/** The fake API's whole state. A test arranges it by changing these records. */
export interface FakeData {
  clock: FakeClock;
  /** The account behind any bearer token. */
  user: User;
  places: Place[];
  menuItems: MenuItem[];
  reservations: Reservation[];
  /** Newest first. */
  reviews: OwnReview[];
  /** When the user last reviewed each place, by place id. Deleting the review leaves it. */
  reviewTimes: Map<string, string>;
  /** When the user last passed the location check, by place id. */
  verificationTimes: Map<string, string>;
  photoFiles: Map<string, Buffer>;
  blockedUsers: BlockedUser[];
  routes: SavedRoute[];
  /** A queue: each entry overrides fields of one assistant answer. */
  scriptedAnswers: Partial<AssistantAnswer>[];
  campaigns: Campaign[];
  codes: Code[];
  pointTransactions: PointTransaction[];
  badges: Badge[];
  streak?: Streak;
}

export function createFakeData(): FakeData {
  return {
    clock: new FakeClock(),
    user: {
      id: '00000000-0000-4000-8000-000000000001',
      email: 'deniz@semt.test',
      displayName: 'Deniz',
      tasteTags: ['quiet', 'view', 'artsy'],
      favouritePlaceIds: [],
      visitedPlaceIds: [],
      dislikedPlaceIds: [],
      dislikedTags: [],
      locale: 'en',
      notificationSettings: { reservationUpdates: true, reservationReminders: true, codeReminders: true },
      createdAt: '2027-01-01T09:00:00.000Z',
    },
    places: [],
    menuItems: [],
    reservations: [],
    reviews: [],
    reviewTimes: new Map(),
    verificationTimes: new Map(),
    photoFiles: new Map(),
    blockedUsers: [],
    routes: [],
    scriptedAnswers: [],
    campaigns: [],
    codes: [],
    pointTransactions: [],
    badges: [],
  };
}
