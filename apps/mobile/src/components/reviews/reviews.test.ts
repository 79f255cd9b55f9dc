import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addPlace } from '../../../../../dev/fake-api/features/places';
import { addReview } from '../../../../../dev/fake-api/features/review-records';
import { serveFakeApi } from '../../../test/fake-api-server';
import { press, renderScreen, setAirplaneMode, waitUntilGone } from '../../../test/render-screen';

const api = serveFakeApi();
let place;

beforeEach(() => {
  // At the fake device's default position.
  place = addPlace(api.data, { name: 'Limonluk', lat: 40.9845, lng: 29.0262 });
});

function openReviewsTab(options = { session: api.session }) {
  return renderScreen(`/place/${place.id}?tab=reviews`, options);
}

function addOwnReview(fields) {
  return addReview(api.data, place, { userId: api.data.user.id, ...fields });
}

function createPhoto(credit = null) {
  return { id: randomUUID(), url: '/photos/full.jpg', thumbnailUrl: '/photos/thumbnail.jpg', credit };
}

describe('the Reviews tab', () => {
  it('invites the first review, and shows no 0.0', async () => {
    await renderScreen(`/place/${place.id}`);

    await press('Reviews', 'tab');

    expect(await screen.findByRole('heading', { name: 'No reviews yet' })).toBeOnTheScreen();
    expect(screen.queryByText('0.0')).toBeNull();
  });

  it('shows the star breakdown, the verified mark and a name for an author without one', async () => {
    addReview(api.data, place, { stars: 5, verified: true });
    addReview(api.data, place, { stars: 5 });
    addReview(api.data, place, { stars: 3, authorName: null });

    await openReviewsTab({});

    expect(await screen.findByLabelText('5 stars: 2 reviews')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 stars: 1 review')).toBeOnTheScreen();
    expect(await screen.findByText('Semt explorer')).toBeOnTheScreen();
    expect(await screen.findAllByText('Verified visit')).toHaveLength(1);
  });

  it('loads the next page at the end of the list', async () => {
    Array.from({ length: 21 }, (_, index) => addReview(api.data, place, { text: `Review ${index}` }));
    await openReviewsTab({});

    fireEvent(await screen.findByText('Review 20'), 'endReached');

    await waitFor(() =>
      expect(api.requests.map(({ originalUrl }) => originalUrl)).toContain(`/places/${place.id}/reviews?cursor=20`),
    );
  });

  it('offers a retry when the list cannot be loaded', async () => {
    const review = addReview(api.data, place);
    let isFailing = true;
    api.overrides.get('/places/:id/reviews', (_request, response, next) =>
      isFailing ? response.sendStatus(503) : next(),
    );
    await openReviewsTab({});
    await screen.findByText('The reviews couldn’t be loaded');

    isFailing = false;
    await press('Try again');

    expect(await screen.findByText(review.text)).toBeOnTheScreen();
  });

  it('shows the author a review that waits for moderation', async () => {
    addOwnReview({ status: 'pending' });

    await openReviewsTab();

    expect(await screen.findByText(/^Waiting for moderation/)).toBeOnTheScreen();
  });

  it('verifies a visit, which marks the place visited', async () => {
    await openReviewsTab();

    await press('Verify I’m here');

    expect(await screen.findByText('Verified: +30 when you post')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Been here', selected: true })).toBeOnTheScreen();
  });

  it('offers no verification to a user who is far from the place', async () => {
    place.lat = 41.1;

    await openReviewsTab();

    await screen.findByText('13 km');
    expect(screen.queryByText('Verify I’m here')).toBeNull();
  });

  it('sends a guest to sign-in before the editor', async () => {
    await openReviewsTab({});

    await press('Write a review');

    expect(await screen.findByText('Continue with e-mail')).toBeOnTheScreen();
  });
});

describe('reporting and blocking', () => {
  it('sends a report with its reason', async () => {
    const review = addReview(api.data, place);
    await openReviewsTab();

    for (const name of ['Report or block', 'Report review', 'Spam or advertising', 'Send report']) {
      await press(name);
    }

    expect(await screen.findByText('Thanks. A moderator will take a look.')).toBeOnTheScreen();
    const request = api.requests.find(({ originalUrl }) => originalUrl === `/reviews/${review.id}/reports`);
    expect(request.body).toEqual({ reason: 'Spam or advertising' });
  });

  it('closes the menu for "No connection"', async () => {
    addReview(api.data, place);
    await openReviewsTab();
    await press('Report or block');

    setAirplaneMode(true);
    await press('Report review');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByText('Block user')).toBeNull();
  });

  it("removes a blocked user's review from the list", async () => {
    const review = addReview(api.data, place);
    await openReviewsTab();

    for (const name of ['Report or block', 'Block user', 'Block']) {
      await press(name);
    }

    expect(await screen.findByText('No reviews to show')).toBeOnTheScreen();
    expect(api.data.blockedUsers).toMatchObject([{ id: review.userId }]);
  });

  it('unblocks a user from Profile', async () => {
    api.data.blockedUsers.push({ id: randomUUID(), displayName: 'Ece', blockedAt: '2027-01-02T09:00:00.000Z' });
    await renderScreen('/profile', { session: api.session });

    await press('Blocked users');
    await press('Unblock');

    expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('names the points that are taken back, and updates the rating', async () => {
    const review = addOwnReview({ verified: true });
    await openReviewsTab();

    await press('Delete review');
    expect(screen.getByText(/the 50 points it earned are taken back/)).toBeOnTheScreen();
    await press('Delete');

    await waitUntilGone(review.text);
    await waitUntilGone('5.0');
    expect(api.data.pointTransactions).toMatchObject([{ type: 'reviewReversal', amount: -50 }]);
  });

  it('lists a hidden review in Profile, and deletes it without a change of points', async () => {
    addOwnReview({ status: 'hidden' });
    await renderScreen('/profile', { session: api.session });

    await press('My reviews');
    expect(await screen.findByText(/^Hidden by a moderator/)).toBeOnTheScreen();
    await press('Delete review');
    expect(screen.getByText(/Your points stay the same/)).toBeOnTheScreen();
    await press('Delete');

    expect(await screen.findByText('You haven’t reviewed a place yet')).toBeOnTheScreen();
  });
});

describe('the photo viewer', () => {
  it("opens at the pressed review photo, credits the review's author, and closes", async () => {
    addReview(api.data, place, { authorName: 'Ece', gallery: [createPhoto(), createPhoto()] });
    await openReviewsTab({});

    await press('Photo 2 of 2');
    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Photo: Ece')).toBeOnTheScreen();
    await press('Close');

    expect(screen.queryByText('Photo: Ece')).toBeNull();
  });

  it("pages through a place's photos, each with its credit", async () => {
    place.gallery = ['Ada', 'Can'].map((author) => createPhoto({ author, licence: 'CC BY 4.0', sourceUrl: null }));
    await renderScreen(`/place/${place.id}`);

    await press('Limonluk, photo 1 of 2');
    await press('Next photo');

    expect(screen.getByText('Photo: Can, CC BY 4.0')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
  });
});
