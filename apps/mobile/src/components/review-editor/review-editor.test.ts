import { act, screen, waitFor } from '@testing-library/react-native';

import { endSession } from '@/store/session-store';

import { addPlace } from '../../../../../dev/fake-api/features/places';
import { addReview, deleteReview } from '../../../../../dev/fake-api/features/review-records';
import { serveFakeApi } from '../../../test/fake-api-server';
import { press, renderScreen, restartApp, setAirplaneMode, typeText, waitUntilGone } from '../../../test/render-screen';

const TEXT = 'Bahçesi çok güzel, sık sık geliyoruz.';
const PUBLISHED = 'Your review is published. Thank you!';

const api = serveFakeApi();
let place;
let editorPath;

beforeEach(() => {
  // At the fake device's default position.
  place = addPlace(api.data, { lat: 40.9845, lng: 29.0262 });
  editorPath = `/place/${place.id}/review`;
});

async function writeDraft({ text = TEXT, device } = {}) {
  const deviceServices = await renderScreen(editorPath, { session: api.session, device });
  await press('4 stars', 'radio');
  await typeText('Your experience', text);
  return deviceServices;
}

async function writeDraftWithPhotos(fileTypes) {
  const device = await writeDraft({ device: { photoPicker: { fileTypes } } });
  await press('Library');
  await screen.findByLabelText('Remove photo 1');
  return device;
}

function listReviewPosts() {
  return api.listRequests(`/places/${place.id}/reviews`);
}

describe('posting', () => {
  it('posts the stars, text, tags and photos, and then deletes the photo files', async () => {
    const device = await writeDraftWithPhotos(['png', 'png']);
    await press('Quiet');

    await press('Post review');

    expect(await screen.findByText(PUBLISHED)).toBeOnTheScreen();
    expect(api.data.reviews).toMatchObject([{ stars: 4, text: TEXT, tags: ['quiet'], gallery: [{}, {}] }]);
    expect(device.photoPicker.deletedFileNames).toHaveLength(2);
  });

  it('says that a review with a link waits for moderation, and still offers Verify', async () => {
    await writeDraft({ text: 'Better coffee at www.example.com' });

    await press('Post review');
    expect(await screen.findByText(/^Waiting for moderation/)).toBeOnTheScreen();
    await press('Verify I’m here');

    expect(await screen.findByText('Verified: +30 once approved')).toBeOnTheScreen();
  });

  it.each([
    ['ten emoji between spaces', `  ${'😀'.repeat(10)}  `, 10],
    ['1,001 letters', 'a'.repeat(1001), 1001],
  ])('refuses %s without a request', async (_title, text, expectedLength) => {
    await writeDraft({ text });

    await press('Post review');

    expect(screen.getByText(`${expectedLength}/1000 · Write 20 to 1000 characters.`)).toBeOnTheScreen();
    expect(listReviewPosts()).toHaveLength(0);
  });

  it('asks for the stars', async () => {
    await renderScreen(editorPath, { session: api.session });

    await press('Post review');

    expect(screen.getByText('Choose a star rating.')).toBeOnTheScreen();
  });

  it('says when the user may review again instead of showing the form, also after a deletion', async () => {
    const review = addReview(api.data, place, { userId: api.data.user.id, createdAt: '2027-01-01T21:30:00.000Z' });
    deleteReview(api.data, review.id);

    await renderScreen(editorPath, { session: api.session });

    expect(await screen.findByText('You can review this place again from 1 February 2027, 00:30.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your experience')).toBeNull();
  });

  it('retries a post whose response was lost with the same key, and uploads no photo twice', async () => {
    api.dropNextResponse('/places/:id/reviews');
    await writeDraftWithPhotos(['png', 'png']);

    await press('Post review');
    await screen.findByText('No connection Your draft is saved.');
    await press('Post review');

    await screen.findByText(PUBLISHED);
    const [firstKey, secondKey] = listReviewPosts().map((request) => request.get('Idempotency-Key'));
    expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
    expect(api.listRequests('/photos')).toHaveLength(2);
    expect(api.data.reviews).toHaveLength(1);
  });

  it('uploads the photos again when the earlier uploads have expired', async () => {
    api.overrides.post('/places/:id/reviews', (_request, response, next) =>
      listReviewPosts().length === 1 ? response.sendStatus(503) : next(),
    );
    await writeDraftWithPhotos(['png']);
    await press('Post review');
    await screen.findByText(/Your draft is saved/);
    api.data.photoFiles.clear();

    await press('Post review');

    await screen.findByText(PUBLISHED);
    expect(api.data.reviews[0].gallery).toHaveLength(1);
  });
});

describe('the draft', () => {
  it('survives a post without a connection and a restart, and belongs to its place', async () => {
    const device = await writeDraftWithPhotos(['png']);
    await press('Quiet');
    setAirplaneMode(true);
    await press('Post review');
    await screen.findByText('No connection Your draft is saved.');
    setAirplaneMode(false);

    await restartApp(`/place/${addPlace(api.data).id}/review`, device);
    expect(await screen.findByLabelText('Your experience')).toHaveDisplayValue('');
    await restartApp(editorPath, device);

    expect(await screen.findByLabelText('Your experience')).toHaveDisplayValue(TEXT);
    expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Quiet' })).toBeSelected();
    expect(screen.getByLabelText('Remove photo 1')).toBeOnTheScreen();
  });

  it('loses its photo files at sign-out', async () => {
    const device = await writeDraftWithPhotos(['png']);

    await act(async () => endSession());

    expect(device.photoPicker.deletedFileNames).toHaveLength(1);
  });
});

describe('photos', () => {
  it('takes at most five', async () => {
    await writeDraftWithPhotos(['png', 'png', 'png']);

    await press('Library');

    await waitFor(() => expect(screen.getAllByLabelText(/^Remove photo/)).toHaveLength(5));
    expect(screen.queryByText('Library')).toBeNull();
  });

  it('names a file that is no image, and posts the rest of the draft without it', async () => {
    await writeDraftWithPhotos(['png', 'txt']);

    await press('Post review');
    expect(await screen.findByText('Photo 2 isn’t a readable image. Remove it to post.')).toBeOnTheScreen();
    await screen.findByText(/Your draft is saved/);
    await press('Remove photo 2');
    await waitUntilGone(/Your draft is saved/);
    await press('Post review');

    await screen.findByText(PUBLISHED);
    expect(api.data.reviews).toMatchObject([{ text: TEXT, gallery: [{}] }]);
    expect(api.listRequests('/photos')).toHaveLength(2);
  });

  it.each([
    ['cameraDenied', /^Camera access is off/],
    ['unreadable', /isn’t a readable image, so it was left out/],
  ])('explains the picker failure %s', async (failure, expectedText) => {
    await renderScreen(editorPath, { session: api.session, device: { photoPicker: { fileTypes: [], failure } } });

    await press('Camera');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('verification', () => {
  it('promises the bonus before the post, and pays both with it', async () => {
    await writeDraft();
    expect(screen.getByText('20 points')).toBeOnTheScreen();

    await press('Verify I’m here');
    expect(await screen.findByText('Verified: +30 when you post')).toBeOnTheScreen();
    expect(screen.getByText('50 points')).toBeOnTheScreen();
    await press('Post review');

    expect(await screen.findByText('Verified visit')).toBeOnTheScreen();
    expect(api.data.pointTransactions.map(({ amount }) => amount)).toEqual([30, 20]);
  });

  it('promises no bonus for a review older than 24 hours', async () => {
    addReview(api.data, place, { userId: api.data.user.id, createdAt: '2027-01-06T08:00:00.000Z' });
    await renderScreen(editorPath, { session: api.session });

    expect(await screen.findByText('A verified visit counts towards your badges.')).toBeOnTheScreen();
    await press('Verify I’m here');

    expect(await screen.findByText('Visit verified')).toBeOnTheScreen();
  });

  it.each([
    ['precise', 'Verified: +30 when you post'],
    ['prompt', /^Location access is off/],
  ])(
    'explains the permission before the system asks, and follows the answer %s',
    async (promptAnswer, expectedText) => {
      const { location } = await renderScreen(editorPath, {
        session: api.session,
        device: { location: { permission: 'prompt', promptAnswer } },
      });
      const requestPermission = jest.spyOn(location, 'requestPermission');

      await press('Verify I’m here');
      await screen.findByText('Semt needs your location');
      expect(requestPermission).not.toHaveBeenCalled();
      await press('Continue');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it.each([
    ['a denied permission', { permission: 'denied' }, /^Location access is off/],
    ['an approximate location', { permission: 'approximate' }, /Turn on precise location/],
    ['no reading', { readings: [] }, /^We couldn’t get a location signal/],
    ['a weak signal', { readings: [{ accuracyMeters: 200 }] }, /^The location signal is too weak/],
    ['a mocked reading', { readings: [{ isMocked: true }] }, 'A simulated location can’t be verified.'],
    [
      'a distant reading',
      { readings: [{ lat: 40.9953 }] },
      'You seem to be about 1.2 km away. Come within 150 m and try again.',
    ],
  ])('names %s, keeps the draft and allows a retry', async (_title, script, expectedText) => {
    // The stream failure spares the test the sampler's 8 s.
    const { location } = await writeDraft({ device: { location: { ...script, failureDelayMs: 20 } } });

    await press('Verify I’m here');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your experience')).toHaveDisplayValue(TEXT);
    Object.assign(location.script, { permission: 'precise', readings: [{}] });
    await press('Try again');

    expect(await screen.findByText('Verified: +30 when you post')).toBeOnTheScreen();
  });

  it('stops the watch when the user leaves the screen', async () => {
    const { location } = await renderScreen(editorPath, { session: api.session });
    const remove = jest.fn();
    jest.spyOn(location, 'watchPosition').mockResolvedValue({ remove });
    await press('Verify I’m here');
    await screen.findByRole('progressbar', { name: 'Finding your location…' });

    await press('Back');

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

it('deletes a photo that the picker returns after the session has ended', async () => {
  const { photoPicker } = await writeDraft();
  jest.spyOn(photoPicker, 'pickPhotos').mockImplementation(async () => {
    endSession();
    return { fileNames: ['private.png'], failure: null };
  });

  await press('Library');

  await waitFor(() => expect(photoPicker.deletedFileNames).toEqual(['private.png']));
});
