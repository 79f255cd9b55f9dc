import { timeoutManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';

import { createStops } from '../../../../../dev/fake-api/features/assistant';
import { addCampaign } from '../../../../../dev/fake-api/features/campaigns';
import { addCode } from '../../../../../dev/fake-api/features/codes';
import { addPlace } from '../../../../../dev/fake-api/features/places';
import { addReview } from '../../../../../dev/fake-api/features/review-records';
import { addPointTransaction } from '../../../../../dev/fake-api/features/rewards';
import { addRoute } from '../../../../../dev/fake-api/features/routes';
import { serveFakeApi } from '../../../test/fake-api-server';
import { press, renderScreen, typeText, waitUntilGone } from '../../../test/render-screen';
import { addVenueReservation } from '../../../test/test-venue';

const api = serveFakeApi();

/** Resolves once the topmost screen's refresh has ended. */
async function pullToRefresh() {
  const getControlProps = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props;
  act(() => getControlProps().onRefresh());
  await waitFor(() => expect(getControlProps().refreshing).toBe(false));
}

it('shows a route as completed after the verification of its stop', async () => {
  // At the fake device's default position.
  const place = addPlace(api.data, { name: 'Limonluk', lat: 40.9845, lng: 29.0262 });
  const route = addRoute(api.data, { date: '2027-01-07', stops: createStops([place, addPlace(api.data)]) });
  await renderScreen(`/routes/${route.id}`, { session: api.session });
  await press(/^10:00–10:45/);
  await press('Reviews', 'tab');
  route.isCompleted = true;

  await press('Verify I’m here');
  await screen.findByText('Verified: +30 when you post');
  await press('Back');

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

it("shows a place's new rating in Favourites after a review is deleted", async () => {
  const place = addPlace(api.data, { name: 'Limonluk' });
  addReview(api.data, place, { stars: 3 });
  addReview(api.data, place, { stars: 5, userId: api.data.user.id });
  api.data.user.favouritePlaceIds = [place.id];
  await renderScreen('/profile/favourites', { session: api.session });
  await press(/Limonluk/);
  await press('Reviews', 'tab');

  await press('Delete review');
  await press('Delete');
  await waitUntilGone('Delete');
  await press('Back');

  expect(await screen.findByText('3.0')).toBeOnTheScreen();
});

it("shows the new display name on the user's review", async () => {
  const place = addPlace(api.data);
  const review = addReview(api.data, place, { userId: api.data.user.id, authorName: 'Deniz' });
  await renderScreen(`/place/${place.id}?tab=reviews`, { session: api.session });
  await screen.findByText('Deniz');
  await act(async () => router.navigate('/profile/edit'));
  await typeText('Your name', 'Derya');
  review.authorName = 'Derya';

  await press('Save');

  expect(await screen.findByText('Derya')).toBeOnTheScreen();
});

it("shows in My reservations the answer that a reservation's page has read without a push", async () => {
  const reservation = addVenueReservation(api.data);
  await renderScreen('/reservations', { session: api.session });
  await press(/Mavna/);
  await pullToRefresh();
  reservation.status = 'confirmed';

  await pullToRefresh();
  await screen.findByText('Your table is reserved');
  await press('Back');

  expect(await screen.findByText('Confirmed tables')).toBeOnTheScreen();
});

describe("Home's points card", () => {
  let intervalSpy;
  // Every poll runs twice a second.
  beforeEach(() => {
    intervalSpy = jest
      .spyOn(timeoutManager, 'setInterval')
      .mockImplementation((callback) => setInterval(callback, 500));
  });
  afterEach(() => intervalSpy.mockRestore());

  it('shows the points of a code that expires while its screen is closed', async () => {
    addPointTransaction(api.data, { type: 'reservation', amount: 300 });
    const code = addCode(api.data, addCampaign(api.data, [addPlace(api.data)]));
    await renderScreen('/', { session: api.session });
    await screen.findByLabelText(/^Available.*: 100$/);
    await waitFor(() => expect(api.listRequests('/me/daily-visits')).toHaveLength(1));

    api.data.clock.setTime(new Date(code.expiresAt));

    expect(await screen.findByLabelText(/^Available.*: 300$/)).toBeOnTheScreen();
  });
});
