import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import QRCode from 'react-native-qrcode-svg';

import { startSession } from '@/store/session-store';

import { addCampaign } from '../../../../../dev/fake-api/features/campaigns';
import { addCode } from '../../../../../dev/fake-api/features/codes';
import { addPlace } from '../../../../../dev/fake-api/features/places';
import { addPointTransaction } from '../../../../../dev/fake-api/features/rewards';
import { serveFakeApi } from '../../../test/fake-api-server';
import { press, renderScreen, restartApp, setAirplaneMode } from '../../../test/render-screen';

const api = serveFakeApi();
let campaign;

beforeEach(() => {
  addPointTransaction(api.data, { type: 'reservation', amount: 300 });
  campaign = addCampaign(api.data, [addPlace(api.data, { name: 'Mavna' }), addPlace(api.data, { name: 'Limonluk' })]);
});

const openCampaign = () => renderScreen(`/campaigns/${campaign.id}`, { session: api.session });

async function openCode() {
  const code = addCode(api.data, campaign, { value: 'K7MP4XQ2' });
  const device = await renderScreen(`/codes/${code.id}`, { session: api.session });
  await screen.findByText('K7MP4XQ2');
  return { code, device };
}

async function buyCode() {
  await press('Get code');
  await press('Yes, get the code');
}

describe('Campaign', () => {
  it('names the points still needed, and disables Get code', async () => {
    campaign.costPoints = 380;

    await openCampaign();

    expect(await screen.findByText('You need another 80 points')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get code' })).toBeDisabled();
  });

  it.each([
    [24, 'A code is valid for 24 hours'],
    [168, 'A code is valid for 7 days'],
  ])('describes codeTtlHours=%i as "%s"', async (codeTtlHours, expectedText) => {
    campaign.codeTtlHours = codeTtlHours;

    await openCampaign();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('offers no code once it has ended', async () => {
    campaign.endsAt = '2027-01-07T08:00:00.000Z';

    await openCampaign();

    expect(await screen.findByText('Ended 7 January 2027, 11:00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Get code' })).toBeNull();
  });

  it('marks a full venue, which still opens', async () => {
    campaign.venues[1].isQuotaFull = true;
    await openCampaign();

    await press(/Full today/);

    expect(await screen.findByRole('heading', { name: 'Limonluk' })).toBeOnTheScreen();
  });

  it('buys nothing when the dialog is dismissed', async () => {
    await openCampaign();
    await press('Get code');
    await screen.findByText('Get this code for 200 points?');

    await press('Cancel');

    expect(screen.queryByText('Get this code for 200 points?')).toBeNull();
    expect(api.data.codes).toEqual([]);
  });

  it('repeats a failed purchase with the same idempotency key', async () => {
    const idempotencyKeys = [];
    api.overrides.post('/codes', (request, _response, next) => {
      idempotencyKeys.push(request.get('Idempotency-Key'));
      return idempotencyKeys.length === 1 ? request.socket.destroy() : next();
    });
    await openCampaign();
    await buyCode();
    await screen.findByText('No connection');

    await press('Yes, get the code');

    await screen.findByRole('timer');
    expect(idempotencyKeys).toEqual([expect.any(String), idempotencyKeys[0]]);
  });

  it("drops a guest's tap when the account that signs in has too few points", async () => {
    campaign.costPoints = 380;
    const affordableCampaign = addCampaign(api.data, api.data.places, { title: 'Tatlı molası' });
    await renderScreen(`/campaigns/${campaign.id}`);
    await press('Get code');
    act(() => startSession(api.session));
    await screen.findByText('You need another 80 points', { includeHiddenElements: true });
    act(() => router.dismissTo(`/campaigns/${campaign.id}`));
    await screen.findByText('You need another 80 points');

    act(() => router.push(`/campaigns/${affordableCampaign.id}`));

    await screen.findByRole('heading', { name: 'Tatlı molası' });
    await act(async () => {});
    expect(screen.queryByText(/^Get this code/)).toBeNull();
  });

  it('leads to the code that the user already holds', async () => {
    addCode(api.data, campaign, { value: 'K7MP4XQ2' });
    await openCampaign();

    await press('Show my code');

    expect(await screen.findByText('K7MP4XQ2')).toBeOnTheScreen();
  });

  it('opens the code that another device bought in the meantime', async () => {
    api.overrides.post('/codes', (_request, _response, next) => {
      addCode(api.data, campaign, { value: 'K7MP4XQ2' });
      next();
    });
    await openCampaign();

    await buyCode();

    expect(await screen.findByText('K7MP4XQ2')).toBeOnTheScreen();
  });
});

describe('Code', () => {
  it('shows after an offline restart, when the connection ended right after the purchase', async () => {
    api.overrides.use((request, _response, next) => (api.data.codes.length > 0 ? request.socket.destroy() : next()));
    const device = await openCampaign();
    await buyCode();
    await screen.findByRole('timer');
    const [code] = api.data.codes;

    setAirplaneMode(true);
    await restartApp(`/codes/${code.id}`, device);

    expect(await screen.findByText(code.value)).toBeOnTheScreen();
    expect(await screen.findByRole('timer', { name: /^02:59:\d\d$/ })).toBeOnTheScreen();
    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  });

  it('is stored for offline use from the second page too, without having been opened', async () => {
    const oldestCode = addCode(api.data, campaign, { value: 'K7MP4XQ2' });
    Array.from({ length: 20 }, () => addCode(api.data, campaign));
    const device = await renderScreen('/rewards', { session: api.session });
    await screen.findByText('21');

    setAirplaneMode(true);
    await restartApp(`/codes/${oldestCode.id}`, device);

    expect(await screen.findByText('K7MP4XQ2')).toBeOnTheScreen();
  });

  it('counts down without rendering the QR again', async () => {
    api.overrides.get('/codes/:id', () => {});
    await openCode();
    const initialTime = screen.getByRole('timer').props.children;
    const qrProps = screen.UNSAFE_getByType(QRCode).props;

    await waitFor(() => expect(screen.getByRole('timer')).not.toHaveTextContent(initialTime));

    expect(screen.UNSAFE_getByType(QRCode).props).toBe(qrProps);
  });

  it('counts down in the list without rendering its row again', async () => {
    addCode(api.data, campaign);
    await renderScreen('/codes', { session: api.session });
    await screen.findByText('Nearby now', { includeHiddenElements: true });
    const initialTime = (await screen.findByRole('timer')).props.children;
    const venueProps = screen.getByText('Mavna').props;

    await waitFor(() => expect(screen.getByRole('timer')).not.toHaveTextContent(initialTime));

    expect(screen.getByText('Mavna').props).toBe(venueProps);
  });

  it('turns expired at zero without a connection', async () => {
    await openCode();
    setAirplaneMode(true);

    const phoneClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 181 * 60_000);
    await screen.findByRole('heading', { name: 'Expired' }).finally(() => phoneClock.mockRestore());

    expect(screen.queryByLabelText('QR code')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Cancel code' })).toBeNull();
  });

  it('shows its redemption without a tap, and the pending points go', async () => {
    const { code } = await openCode();

    Object.assign(code, {
      status: 'redeemed',
      redeemedAt: '2027-01-07T09:05:00.000Z',
      redeemedPlaceId: campaign.venueIds[0],
    });

    expect(await screen.findByRole('heading', { name: 'Redeemed' })).toBeOnTheScreen();
    expect(screen.getByText('Mavna · 7 Jan, 12:05')).toBeOnTheScreen();
    await press('Back');
    expect(await screen.findByLabelText('Pending in codes: 0')).toBeOnTheScreen();
  });

  it('is cancelled after a confirmation, and its points return without a celebration', async () => {
    await openCode();

    await press('Cancel code');
    await press('Yes, cancel it');

    expect(await screen.findByText('200 points returned to your card.')).toBeOnTheScreen();
    await press('Back');
    expect(await screen.findByLabelText('Available points: 300')).toBeOnTheScreen();
    expect(screen.queryByTestId('celebration')).toBeNull();
  });

  it('answers Cancel code with "No connection" while offline', async () => {
    await openCode();
    setAirplaneMode(true);

    await press('Cancel code');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByText('Cancel this code?')).toBeNull();
  });
});

it('lists an expired code under past codes only', async () => {
  addCode(api.data, campaign, { expiresAt: '2027-01-07T08:00:00.000Z' });
  await renderScreen('/codes', { session: api.session });
  await screen.findByText('No active codes');

  await press('Past codes', 'tab');

  expect(await screen.findByRole('button', { name: /Kahve molası/ })).toHaveTextContent(/Expired/);
});

it('leads from an empty list of active codes to the campaigns', async () => {
  await renderScreen('/codes', { session: api.session });

  await press('See campaigns');

  expect(await screen.findByRole('tab', { name: 'Campaigns', selected: true })).toBeOnTheScreen();
});
