import { criteriaSchema } from '@semt/domain';
import { act, screen } from '@testing-library/react-native';

import { addExchange, useConversationStore } from '@/store/conversation-store';
import { endSession } from '@/store/session-store';

import { addPlace } from '../../../../../dev/fake-api/features/places';
import { measureChat, sendMessage } from '../../../test/chat';
import { serveFakeApi } from '../../../test/fake-api-server';
import { press, renderScreen, restartApp, typeText, waitUntilGone } from '../../../test/render-screen';
import { RequestBubble } from './chat-bubble';

const api = serveFakeApi();

async function openChat(...scriptedAnswers) {
  addPlace(api.data, { name: 'Limonluk' });
  api.data.scriptedAnswers.push(...scriptedAnswers);
  const device = await renderScreen('/assistant', { session: api.session });
  await measureChat();
  return device;
}

function getLastBody(path) {
  return api.listRequests(path).at(-1).body;
}

it('sends a guest from an example to sign-in', async () => {
  await renderScreen('/assistant');

  await press('Dinner with a view');

  expect(await screen.findByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen();
});

it('shows the typing bubble until the answer arrives', async () => {
  const pendingRequest = new Promise((resolve) =>
    api.overrides.post('/assistant', (_request, _response, next) => resolve(next)),
  );
  await openChat();

  await press('Dinner with a view');
  expect(await screen.findByLabelText('The assistant is typing')).toBeOnTheScreen();
  const resumeRequest = await pendingRequest;
  resumeRequest();

  expect(await screen.findByRole('button', { name: 'More' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('The assistant is typing')).toBeNull();
});

it('shows the understood criteria, the reason and what is unconfirmed', async () => {
  const card = { place: addPlace(api.data), reason: 'Has Wi-Fi', unconfirmedLabels: ['quiet'] };
  await openChat({ criteria: criteriaSchema.parse({ tags: ['quiet'], excluded: ['area:Taksim'] }), cards: [card] });

  await sendMessage('quiet, not Taksim');

  for (const expectedText of ['Quiet', 'Not: Taksim', 'Has Wi-Fi', 'Not confirmed: quiet']) {
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
});

it('sends the whole previous criteria with a follow-up', async () => {
  const criteria = criteriaSchema.parse({ area: 'Moda', nameKeywords: ['baklava'], pageIndex: 2 });
  await openChat({ criteria }, { message: 'Second answer' });
  await sendMessage('baklava in Moda');

  await press('Cheaper');

  await screen.findByText('Second answer');
  expect(getLastBody('/assistant')).toMatchObject({ text: 'Cheaper', previousCriteria: criteria });
});

it('undoes "Not for me"', async () => {
  await openChat();
  await sendMessage('café');
  await press('Not for me');
  await waitUntilGone('Limonluk');
  expect(api.data.user.dislikedPlaceIds).toHaveLength(1);

  await press('Undo');

  expect(await screen.findByText('Limonluk')).toBeOnTheScreen();
  expect(api.data.user.dislikedPlaceIds).toEqual([]);
});

it('keeps the typed text and offers Explore when the assistant fails', async () => {
  api.overrides.post('/assistant', (_request, response) => response.sendStatus(502));
  await openChat();

  await sendMessage('quiet café');

  expect(await screen.findByText('Assistant unavailable, try search')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('quiet café')).toBeOnTheScreen();
  await press('Go to Explore');
  expect(await screen.findByRole('tab', { name: 'Explore', selected: true })).toBeOnTheScreen();
});

it('keeps the history and the draft route across a restart', async () => {
  const device = await openChat();
  await sendMessage('somewhere for coffee');
  await press('Add to route');

  await restartApp('/assistant', device);
  await measureChat();

  expect(await screen.findByText('somewhere for coffee')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'My route · 1 stop' })).toBeOnTheScreen();
});

it('deletes the history at sign-out', async () => {
  await openChat();
  await sendMessage('café');
  await screen.findByText('Limonluk');

  await act(async () => endSession());

  expect(useConversationStore.getState().exchanges).toEqual([]);
});

it('keeps only the newest 20 exchanges', () => {
  for (let index = 1; index <= 25; index++) {
    addExchange({ id: String(index) });
  }

  const ids = useConversationStore.getState().exchanges.map(({ id }) => id);
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([20, '25', '6']);
});

it('opens a planned route for a request to plan a day', async () => {
  addPlace(api.data);
  addPlace(api.data);
  await openChat({ intent: 'plan_route', criteria: criteriaSchema.parse({ area: 'Moda', tags: ['quiet'] }) });

  await sendMessage('plan a quiet day in Moda');

  expect(await screen.findByRole('button', { name: 'Save route' })).toBeOnTheScreen();
  expect(getLastBody('/assistant/route')).toMatchObject({
    date: '2027-01-07',
    area: 'Moda',
    criteria: { tags: ['quiet'] },
  });
});

it.each([
  [
    { date: '2027-01-09', start: '14:00' },
    { date: '2027-01-09', start: '14:00' },
  ],
  [
    { date: '2027-01-09', start: null },
    { date: '2027-01-09', start: '10:00' },
  ],
  [
    { date: null, start: '06:00' },
    { date: '2027-01-08', start: '06:00' },
  ],
  [{ date: '2027-01-05', start: '14:00' }, { date: '2027-01-07' }],
])('plans the requested schedule %j as %j', async (schedule, expected) => {
  addPlace(api.data);
  addPlace(api.data);
  await openChat({ intent: 'plan_route', schedule });

  await sendMessage('plan my day');

  expect(await screen.findByRole('button', { name: 'Save route' })).toBeOnTheScreen();
  expect(getLastBody('/assistant/route')).toMatchObject(expected);
});

it('stops at the form when a plan from the chat would replace a draft', async () => {
  await openChat({}, { intent: 'plan_route' });
  await sendMessage('café');
  await press('Add to route');

  await sendMessage('plan my day');

  expect(await screen.findByRole('button', { name: 'Limonluk', selected: true })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create route', busy: false })).toBeOnTheScreen();
  expect(api.requests.map(({ originalUrl }) => originalUrl)).not.toContain('/assistant/route');
});

it('renders no message again on a keystroke', async () => {
  await openChat();
  await sendMessage('quiet café');
  await screen.findByRole('button', { name: 'More' });
  const bubbleProps = screen.UNSAFE_getByType(RequestBubble).props;

  await typeText('Message to the assistant', 'c');

  expect(screen.getByDisplayValue('c')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(RequestBubble).props).toBe(bubbleProps);
});
