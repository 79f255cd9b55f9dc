import { codeSchema, type Code } from '@semt/domain';

import { requestJson } from '@/api/api-client';

export function checkCode(placeId: string, codeValue: string): Promise<Code> {
  return requestJson(codeSchema, `/staff/places/${placeId}/redemption-checks`, { method: 'POST', json: { codeValue } });
}

export function redeemCode(placeId: string, codeValue: string, idempotencyKey: string): Promise<Code> {
  return requestJson(codeSchema, `/staff/places/${placeId}/redemptions`, {
    method: 'POST',
    headers: { 'Idempotency-Key': idempotencyKey },
    json: { codeValue },
  });
}
