import { codeSchema, createPageSchema, type Code, type CodeListQuery, type Page } from '@semt/domain';

import { httpClient } from '@/lib/api/http-client';

const codePageSchema = createPageSchema(codeSchema);

export async function createCode(campaignId: string, idempotencyKey: string): Promise<Code> {
  const { data } = await httpClient.post('/codes', { campaignId }, { headers: { 'Idempotency-Key': idempotencyKey } });
  return codeSchema.parse(data);
}

export async function listCodes(query: CodeListQuery): Promise<Page<Code>> {
  const { data } = await httpClient.get('/codes', { params: query });
  return codePageSchema.parse(data);
}

/** Reads every page, because each active code has to work offline. */
export async function listActiveCodes(cursor?: string): Promise<Code[]> {
  const { items, nextCursor } = await listCodes({ status: ['active'], cursor });
  return nextCursor ? [...items, ...(await listActiveCodes(nextCursor))] : items;
}

export async function getCode(codeId: string): Promise<Code> {
  const { data } = await httpClient.get(`/codes/${encodeURIComponent(codeId)}`);
  return codeSchema.parse(data);
}

export async function cancelCode(codeId: string): Promise<Code> {
  const { data } = await httpClient.post(`/codes/${codeId}/cancel`);
  return codeSchema.parse(data);
}
