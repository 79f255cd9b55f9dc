import { renderHook } from '@testing-library/react-native';

import { useIdempotentRequest } from './use-idempotent-request';

async function sendTwice({ isFirstFailing, secondPartySize }) {
  const sendRequest = jest.fn();
  if (isFirstFailing) {
    sendRequest.mockRejectedValueOnce(new Error('timeout'));
  }
  const { result } = renderHook(() => useIdempotentRequest(sendRequest));

  await result.current({ partySize: 2 }).catch(() => undefined);
  await result.current({ partySize: secondPartySize });
  return new Set(sendRequest.mock.calls.map(([, idempotencyKey]) => idempotencyKey));
}

it('repeats the key when a failed request is sent again', async () => {
  expect((await sendTwice({ isFirstFailing: true, secondPartySize: 2 })).size).toBe(1);
});

it('uses a new key for changed input', async () => {
  expect((await sendTwice({ isFirstFailing: true, secondPartySize: 3 })).size).toBe(2);
});

it('uses a new key after a success', async () => {
  expect((await sendTwice({ isFirstFailing: false, secondPartySize: 2 })).size).toBe(2);
});
