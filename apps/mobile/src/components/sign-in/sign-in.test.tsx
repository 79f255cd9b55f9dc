import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { addPlace } from '../../../../../dev/fake-api/features/places';
import { serveFakeApi } from '../../../test/fake-api-server';
import { press, renderScreen, setAirplaneMode, typeText, waitUntilGone } from '../../../test/render-screen';

const api = serveFakeApi();

function listBodies(path) {
  return api.listRequests(path).map(({ body }) => body);
}

function refuseRequests(path, status, code) {
  api.overrides.post(path, (_request, response) => response.status(status).json({ error: { code, message: code } }));
}

async function requestMail(email = 'deniz@semt.test') {
  await typeText('E-mail', email);
  await press('Continue with e-mail');
}

async function submitCode(code = 'K7MP4XQ2') {
  await typeText('Sign-in code', code);
  await press('Sign in');
}

describe('e-mail sign-in', () => {
  it('normalises the address and the code, then greets the user by name', async () => {
    await renderScreen('/');
    await press(/Make Istanbul yours/);

    await requestMail('GEZGIN@Example.com ');
    await submitCode('k7mp 4xq2 ');

    expect(await screen.findByText(/^Good \w+, Deniz$/)).toBeOnTheScreen();
    expect(listBodies('/auth/verify')).toEqual([{ email: 'gezgin@example.com', verificationCode: 'K7MP4XQ2' }]);
  });

  it('sends no mail to a malformed address', async () => {
    await renderScreen('/sign-in');

    await requestMail('deniz@');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like you@example.com.');
    expect(listBodies('/auth/magic-link')).toEqual([]);
  });

  it('says when the mail cannot be sent, and keeps the address', async () => {
    refuseRequests('/auth/magic-link', 503, 'mail_unavailable');
    await renderScreen('/sign-in');

    await requestMail();

    expect(await screen.findByText(/We couldn’t send the e-mail/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('deniz@semt.test');
  });

  it.each([
    ['K7MP', 'The code has 8 characters.', 0],
    ['K7MP4XQ2', 'That code is wrong or has expired.', 1],
  ])('explains why the code %s is refused', async (code, expectedText, expectedAttemptCount) => {
    refuseRequests('/auth/verify', 422, 'sign_in_code_invalid');
    await renderScreen('/auth/code?email=deniz@semt.test');

    await submitCode(code);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(listBodies('/auth/verify')).toHaveLength(expectedAttemptCount);
  });

  it('resends the mail to the same address', async () => {
    await renderScreen('/sign-in');
    await requestMail('deniz+semt@semt.test');

    await press('Send a new code');

    await screen.findByText(/A new code is on its way/);
    expect(listBodies('/auth/magic-link')).toEqual([
      { email: 'deniz+semt@semt.test' },
      { email: 'deniz+semt@semt.test' },
    ]);
  });

  it("opens the privacy notice in the app's language", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderScreen('/sign-in', { phoneLanguage: 'tr' });

    await press('Aydınlatma metni', 'link');

    expect(openUrl).toHaveBeenCalledWith(`${process.env.EXPO_PUBLIC_API_URL}/privacy?lang=tr`);
  });
});

describe('sign-in link', () => {
  it('signs in on a cold start, with one request', async () => {
    await renderScreen('/auth/link?token=mailed-token');

    expect(await screen.findByText(/^Good \w+, Deniz$/)).toBeOnTheScreen();
    expect(listBodies('/auth/verify')).toEqual([{ token: 'mailed-token' }]);
  });

  it('resumes the prompting action only after onboarding', async () => {
    api.data.user.tasteTags = [];
    const place = addPlace(api.data);
    await renderScreen(`/place/${place.id}`);
    await press('Been here');
    await requestMail();
    await screen.findByText('Check your mail');

    act(() => router.navigate('/auth/link?token=mailed-token'));
    await screen.findByText('What are you into?');
    expect(api.data.user.visitedPlaceIds).toEqual([]);
    await press('Skip');

    await waitFor(() => expect(api.data.user.visitedPlaceIds).toEqual([place.id]));
    expect(await screen.findByRole('button', { name: 'Been here', selected: true })).toBeOnTheScreen();
  });

  it('offers a new link for an expired one', async () => {
    refuseRequests('/auth/verify', 422, 'sign_in_link_invalid');
    await renderScreen('/auth/link?token=expired');
    await screen.findByText(/This link has expired/);

    await press('Get a new link');

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });

  it('can be retried after a lost connection', async () => {
    setAirplaneMode(true);
    await renderScreen('/auth/link?token=mailed-token');
    await screen.findByText('We couldn’t sign you in');
    setAirplaneMode(false);

    await press('Try again');

    expect(await screen.findByText(/^Good \w+, Deniz$/)).toBeOnTheScreen();
  });

  it('replaces a session only when the user asks', async () => {
    await renderScreen('/auth/link?token=mailed-token', { session: api.session });
    await screen.findByText('This phone is signed in as deniz@semt.test.');
    expect(listBodies('/auth/verify')).toEqual([]);

    await press('Sign out and use this link');

    await screen.findByText(/^Good \w+, Deniz$/);
    expect(listBodies('/auth/verify')).toEqual([{ token: 'mailed-token' }]);
  });
});

describe('Apple sign-in', () => {
  it("exchanges the credential with the server's nonce", async () => {
    await renderScreen('/sign-in', { device: { appleSignIn: 'authorized' } });

    await press('Continue with Apple');

    await screen.findByText(/^Good \w+, Deniz$/);
    expect(listBodies('/auth/apple')).toEqual([
      {
        identityToken: 'token-for-fake-nonce',
        authorizationCode: 'fake-code',
        nonce: 'fake-nonce',
        displayName: 'Deniz',
      },
    ]);
  });

  it.each([
    ['unavailable', true],
    ['authorized', false],
  ])('is not offered with appleSignIn=%s and isAppleSignInEnabled=%s', async (appleSignIn, isAppleSignInEnabled) => {
    api.overrides.get('/auth/options', (_request, response) =>
      response.json({ isAppleSignInEnabled, supportEmail: 'help@semt.test' }),
    );
    await renderScreen('/profile/about', { device: { appleSignIn } });
    await screen.findByText('help@semt.test');

    await act(async () => router.navigate('/sign-in'));
    await requestMail('deniz@');

    expect(screen.queryByText('Continue with Apple')).toBeNull();
  });

  it.each([
    ['cancelled', 0],
    ['failed', 1],
  ])('stays on the screen after a %s attempt, with %i errors', async (appleSignIn, expectedErrorCount) => {
    await renderScreen('/sign-in', { device: { appleSignIn } });

    await press('Continue with Apple');

    await waitFor(() => expect(listBodies('/auth/apple/nonce')).toHaveLength(1));
    await screen.findByText('Continue with Apple');
    await waitFor(() =>
      expect(screen.queryAllByText(/Sign in with Apple didn’t work/)).toHaveLength(expectedErrorCount),
    );
    expect(listBodies('/auth/apple')).toEqual([]);
  });
});

describe('onboarding', () => {
  async function openOnboarding() {
    Object.assign(api.data.user, { displayName: '', tasteTags: [] });
    await renderScreen('/', { session: api.session });
    await press(/Tell us what you like/);
    await typeText('Your name', 'Defne');
    await press('Quiet', 'checkbox');
    await press('Artsy', 'checkbox');
  }

  it("needs three of twelve tags, and then removes Home's prompt", async () => {
    await openOnboarding();
    expect(screen.getAllByRole('checkbox')).toHaveLength(12);
    expect(screen.getByText('2 of 3 picked')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start exploring' })).toBeDisabled();

    await press('Romantic', 'checkbox');
    await press('Start exploring');

    await screen.findByText(/^Good \w+, Defne$/);
    expect(api.data.user.tasteTags).toEqual(expect.arrayContaining(['quiet', 'artsy', 'romantic']));
    await waitUntilGone('Tell us what you like');
  });

  it("keeps the name, and Home's prompt, when it is skipped", async () => {
    await openOnboarding();

    await press('Skip');

    await screen.findByText(/^Good \w+, Defne$/);
    expect(screen.getByText('Tell us what you like')).toBeOnTheScreen();
  });
});
