import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { startSession } from '@/store/session-store';

import { addCampaign } from '../../../../../dev/fake-api/features/campaigns';
import { addPlace } from '../../../../../dev/fake-api/features/places';
import { addPointTransaction } from '../../../../../dev/fake-api/features/rewards';
import { serveFakeApi } from '../../../test/fake-api-server';
import {
  press,
  renderScreen,
  restartApp,
  returnToForeground,
  setAirplaneMode,
  waitUntilGone,
} from '../../../test/render-screen';

const api = serveFakeApi();

const addPoints = (amount) => addPointTransaction(api.data, { type: 'reservation', amount });
describe('daily visit', () => {
  beforeEach(() => {
    api.data.streak = { current: 2, lastDay: '2027-01-06' };
  });

  it('is reported at sign-in, and not for a guest', async () => {
    await renderScreen('/');
    await screen.findByText('Nothing to suggest yet');
    expect(api.listRequests('/me/daily-visits')).toHaveLength(0);

    act(() => startSession(api.session));

    expect(await screen.findByText('3-day streak')).toBeOnTheScreen();
  });

  it('is reported on a return to the foreground', async () => {
    await renderScreen('/', { session: api.session });
    await screen.findByText('3-day streak');

    api.data.clock.setTime(new Date('2027-01-08T00:10:00+03:00'));
    returnToForeground();

    expect(await screen.findByText('4-day streak')).toBeOnTheScreen();
  });

  it('is reported when the connection returns after an offline launch', async () => {
    setAirplaneMode(true);
    await renderScreen('/', { session: api.session });
    await screen.findByText('Your points couldn’t be loaded');

    setAirplaneMode(false);

    expect(await screen.findByText('3-day streak')).toBeOnTheScreen();
  });

  it('does not delay Home', async () => {
    addPlace(api.data, { name: 'Mavna' });
    api.overrides.post('/me/daily-visits', () => {});

    await renderScreen('/', { session: api.session });

    await waitFor(() => expect(api.listRequests('/me/daily-visits')).toHaveLength(1));
    expect(await screen.findByLabelText('Available points: 0')).toBeOnTheScreen();
    expect((await screen.findAllByText('Mavna'))[0]).toBeOnTheScreen();
  });
});

describe('celebration', () => {
  it('is not shown for the points that the first load brings', async () => {
    addPoints(600);

    await renderScreen('/rewards', { session: api.session });

    await screen.findByLabelText('Available points: 600');
    expect(screen.queryByTestId('celebration')).toBeNull();
  });

  it('shows new points and then the new level on any screen, takes no touches and ends by itself', async () => {
    addPoints(495);
    api.data.streak = { current: 2, lastDay: '2027-01-06' };

    await renderScreen('/explore', { session: api.session });

    expect(await screen.findByTestId('celebration')).toHaveStyle({ pointerEvents: 'none' });
    expect(screen.getByText('+5 points')).toBeOnTheScreen();
    await screen.findByText('You’ve reached Silver');
    await waitUntilGone('You’ve reached Silver');
  });
});

describe('Rewards', () => {
  it.each([
    [0, '500 points to Silver', 0],
    [750, '750 points to Gold', 25],
    [3999, '1 point to Platinum', 99],
    [10_000, 'You’re at the highest level', 100],
  ])('at %i lifetime points says "%s"', async (points, expectedLabel, expectedPercent) => {
    addPoints(points);

    await renderScreen('/rewards', { session: api.session });

    expect(await screen.findByRole('progressbar', { name: expectedLabel })).toHaveAccessibilityValue({
      now: expectedPercent,
    });
  });

  it('shows the stored points after an offline restart', async () => {
    addPoints(1250);
    const device = await renderScreen('/rewards', { session: api.session });
    await screen.findByText('1,250');

    setAirplaneMode(true);
    await restartApp('/rewards', device);

    expect(await screen.findByLabelText('Available points: 1,250')).toBeOnTheScreen();
  });

  it('shows what each badge asks, with its progress or the date on which it was earned', async () => {
    api.data.badges.push({
      id: randomUUID(),
      userId: api.data.user.id,
      key: 'first_review',
      earnedAt: '2027-01-05T21:30:00.000Z',
    });
    await renderScreen('/rewards', { session: api.session });

    await press('Badges', 'tab');

    expect(await screen.findByText('1 of 10 earned')).toBeOnTheScreen();
    expect(screen.getByText('Earned 6 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Open Semt 7 days running')).toBeOnTheScreen();
    expect(screen.getByText('1/7')).toBeOnTheScreen();
  });

  it('shows a guest the campaigns and an invitation, and requests nothing of an account', async () => {
    addCampaign(api.data, [addPlace(api.data)]);

    await renderScreen('/rewards');

    expect(await screen.findByText('Kahve molası')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Sign in and start earning/ })).toBeOnTheScreen();
    expect(api.requests.map(({ path }) => path)).toEqual(['/campaigns']);
  });
});

it('opens a campaign from the carousel on Home', async () => {
  addCampaign(api.data, [addPlace(api.data)]);
  await renderScreen('/');
  await screen.findByRole('heading', { name: 'Campaigns near you' });

  await press(/Kahve molası/);

  expect(await screen.findByText('A code is valid for 3 hours')).toBeOnTheScreen();
});

it('lists each movement in the history by name, with its campaign or place, under its Istanbul date', async () => {
  addPointTransaction(api.data, {
    type: 'review',
    amount: 20,
    placeName: 'Mavna',
    createdAt: '2027-01-05T21:30:00.000Z',
  });
  addPointTransaction(api.data, { type: 'codeSpend', amount: -10, campaignTitle: 'Kahve molası' });

  await renderScreen('/points', { session: api.session });

  expect(await screen.findByRole('listitem', { name: /Review/ })).toHaveTextContent(/Mavna · 00:30\+20$/);
  expect(screen.getByRole('listitem', { name: /Reward claimed/ })).toHaveTextContent(/Kahve molası.*−10$/);
  expect(screen.getByRole('heading', { name: '6 January 2027' })).toBeOnTheScreen();
});
