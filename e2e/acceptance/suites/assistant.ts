import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { assistant as english } from '../../../apps/mobile/src/i18n/en/assistant';
import { assistant as turkish } from '../../../apps/mobile/src/i18n/tr/assistant';
import { httpClient } from '../../../apps/mobile/src/lib/api/http-client';
import { measureChat, sendMessage } from '../../../apps/mobile/test/chat';
import { press, renderScreen, restartApp, waitUntilGone } from '../../../apps/mobile/test/render-screen';
import { server } from '../dev-server';

async function openChat() {
  const user = await server.signIn();
  // Without a position, the app and the test's own requests get the same cards.
  const device = await renderScreen('/assistant', {
    session: user.session,
    device: { location: { permission: 'denied' } },
  });
  await measureChat();
  // The app uses the phone's clock until its first response, and this screen renders without one.
  await httpClient.get('/health');
  return { user, device };
}

it('leaves a place out of the repeated request after "Not for me" on its card', async () => {
  const text = 'quiet café to work';
  const { user } = await openChat();
  const listCardNames = async () => (await user.post('/assistant', { text })).data.cards.map(({ place }) => place.name);
  const [firstName, secondName] = await listCardNames();
  await sendMessage(text);
  await screen.findByText(firstName);

  fireEvent.press(screen.getAllByRole('button', { name: 'Not for me' })[0]);
  await waitUntilGone(firstName);
  await sendMessage(text);

  await waitFor(() => expect(screen.getAllByText(secondName).length).toBe(2));
  expect(screen.queryByText(firstName)).toBeNull();
  expect(screen.getAllByText('We won’t suggest this place again')).toHaveLength(1);
  expect(await listCardNames()).not.toContain(firstName);
});

it('saves a typed dislike, and deletes it on Undo', async () => {
  const { user } = await openChat();

  await sendMessage('kalabalık sevmiyorum');
  await screen.findByRole('button', { name: 'Undo' });
  expect((await user.get('/me')).data.dislikedTags).toEqual(['tag:lively']);

  await press('Undo');
  await screen.findByText('Undone. I can suggest these again.');
  expect((await user.get('/me')).data.dislikedTags).toEqual([]);
});

it('plans a day in Kadıköy, saves it and lists it in Profile', async () => {
  await server.setClock('2027-01-07T08:00:00+03:00');
  const { user, device } = await openChat();

  await press('Plan my day');
  await press('Saturday 9 January');
  await press('Start later');
  await press('Kadıköy');
  await press('Create route');
  await press('Save route');
  await screen.findByRole('heading', { name: 'Saved route' });

  const { items: routes } = (await user.get('/routes')).data;
  expect(routes).toMatchObject([{ date: '2027-01-09' }]);
  expect(routes[0].stops.length).toBeGreaterThanOrEqual(3);
  expect(routes[0].stops[0]).toMatchObject({ start: '10:30', place: { district: 'Kadıköy' } });

  await restartApp('/profile', device);
  await press('Saved routes');
  expect(await screen.findByText('Saturday 9 January')).toBeOnTheScreen();
});

describe.each([
  ['English', english],
  ['Turkish', turkish],
])('the requests that the app offers in %s', (_language, { examples, followUps }) => {
  it('are answered with places or a plan', async () => {
    const user = await server.signIn();

    const responses = await Promise.all(Object.values(examples).map((text) => user.post('/assistant', { text })));

    expect(responses.map(({ data }) => data.intent)).toEqual(['recommend', 'recommend', 'recommend', 'plan_route']);
  });

  it.each([
    [followUps.closer, { isNearby: true }],
    [followUps.cheaper, { tags: ['budget'] }],
    [followUps.more, { pageIndex: 1 }],
  ])('adjust the previous request for "%s"', async (text, expectedCriteria) => {
    const user = await server.signIn();

    const { data } = await user.post('/assistant', { text, previousCriteria: { categories: ['cafe'] } });

    expect(data.criteria).toMatchObject({ categories: ['cafe'], ...expectedCriteria });
  });
});
