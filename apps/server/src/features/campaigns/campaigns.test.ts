import { randomUUID } from 'node:crypto';

import { campaignSchema } from '@semt/domain';
import { describe, expect, it } from 'vitest';

import { buildCampaignBody, createRewardFactories } from '../../../test/test-rewards';
import { startTestServer } from '../../../test/test-server';

const server = await startTestServer();
const { guest, createTestPlace, createTestOperator } = server;
const { createTestCampaign } = createRewardFactories(server);

const KADIKOY = { lat: 40.99, lng: 29.025 };
const TAKSIM = { lat: 41.037, lng: 28.985 };

async function listCampaignTitles(query = {}) {
  const response = await guest.get('/campaigns').query(query);
  return response.body.items.map(({ title }) => title);
}

describe('GET /campaigns', () => {
  it('lists only active campaigns', async () => {
    await createTestCampaign({ title: 'Starts now', startsAt: '2027-01-07T09:00:00Z' });
    await createTestCampaign({ title: 'Ends now', endsAt: '2027-01-07T09:00:00Z' });
    await createTestCampaign({ title: 'Starts tomorrow', startsAt: '2027-01-08T09:00:00Z' });

    expect(await listCampaignTitles()).toEqual(['Starts now']);
  });

  it('orders by the nearest venue when the request has a position', async () => {
    await createTestCampaign({ title: 'Taksim', venues: [await createTestPlace(TAKSIM)] });
    await createTestCampaign({ title: 'Kadıköy', venues: [await createTestPlace(KADIKOY)] });

    expect(await listCampaignTitles(KADIKOY)).toEqual(['Kadıköy', 'Taksim']);
    expect(await listCampaignTitles(TAKSIM)).toEqual(['Taksim', 'Kadıköy']);
  });

  it('orders by the end of the campaign without a position', async () => {
    await createTestCampaign({ title: 'March', endsAt: '2027-03-01T00:00:00Z' });
    await createTestCampaign({ title: 'February', endsAt: '2027-02-01T00:00:00Z' });

    expect(await listCampaignTitles()).toEqual(['February', 'March']);
  });

  it('omits a campaign whose only venue is archived', async () => {
    const { venue } = await createTestCampaign();

    await createTestPlace({ ...venue, isArchived: true });

    expect(await listCampaignTitles()).toEqual([]);
  });

  it('orders by the new position of a venue that was archived, moved and restored', async () => {
    const venue = await createTestPlace({ lat: 41.2, lng: 29 });
    await createTestCampaign({ title: 'Moved', venues: [venue] });
    await createTestCampaign({ title: 'Taksim', venues: [await createTestPlace(TAKSIM)] });

    await createTestPlace({ ...venue, isArchived: true });
    await createTestPlace({ ...venue, ...KADIKOY });

    expect(await listCampaignTitles(KADIKOY)).toEqual(['Moved', 'Taksim']);
  });

  it('pages 21 campaigns at one distance without a repeat', async () => {
    const venues = [await createTestPlace(TAKSIM)];
    await Promise.all(Array.from({ length: 21 }, () => createTestCampaign({ venues })));

    const { body: firstPage } = await guest.get('/campaigns').query(KADIKOY);
    const { body: secondPage } = await guest.get('/campaigns').query({ ...KADIKOY, cursor: firstPage.nextCursor });

    expect(secondPage).toMatchObject({ items: { length: 1 }, nextCursor: null });
    expect(firstPage.items).not.toContainEqual(secondPage.items[0]);
  });
});

describe('GET /campaigns/:id', () => {
  it('lists the nearest venue first', async () => {
    const venues = [
      await createTestPlace({ name: 'Far', ...TAKSIM }),
      await createTestPlace({ name: 'Near', ...KADIKOY }),
    ];
    const { campaign } = await createTestCampaign({ venues });

    const response = await guest.get(`/campaigns/${campaign.id}`).query(KADIKOY);

    expect(campaignSchema.parse(response.body).venues).toMatchObject([{ name: 'Near' }, { name: 'Far' }]);
  });

  it('answers 404 for an unknown campaign', async () => {
    expect(await guest.get(`/campaigns/${randomUUID()}`)).toBeApiError(404, 'not_found');
  });
});

describe('GET /home', () => {
  it('includes active campaigns', async () => {
    await createTestCampaign({ title: 'Free baklava' });

    const response = await guest.get('/home').query(KADIKOY);

    expect(response.body.nearbyCampaigns).toMatchObject([{ title: 'Free baklava' }]);
  });
});

describe('POST /admin/campaigns', () => {
  it('creates one campaign for a repeated idempotency key', async () => {
    const operator = await createTestOperator();
    const body = buildCampaignBody({ title: 'Free baklava', venueIds: [(await createTestPlace()).id] });

    await operator.post('/admin/campaigns').set('Idempotency-Key', 'key-1').send(body).expect(201);
    await operator.post('/admin/campaigns').set('Idempotency-Key', 'key-1').send(body).expect(201);

    expect(await listCampaignTitles()).toEqual(['Free baklava']);
  });

  it.each([
    ['an unknown venue', { venueIds: [randomUUID()] }],
    ['an end before the start', { endsAt: '2026-12-31T00:00:00Z' }],
    ['a cost of 0 points', { costPoints: 0 }],
  ])('refuses %s', async (_label, overrides) => {
    const operator = await createTestOperator();
    const venue = await createTestPlace();

    const response = await operator
      .post('/admin/campaigns')
      .send(buildCampaignBody({ venueIds: [venue.id], ...overrides }));

    expect(response).toBeApiError(422, 'invalid_value');
  });
});

describe('POST /admin/campaigns/:id/end', () => {
  it('removes the campaign from the active list', async () => {
    const operator = await createTestOperator();
    const { campaign } = await createTestCampaign();

    await operator.post(`/admin/campaigns/${campaign.id}/end`);

    expect(await listCampaignTitles()).toEqual([]);
  });

  it("keeps a campaign that never started in the operator's list", async () => {
    const operator = await createTestOperator();
    const { campaign } = await createTestCampaign({ startsAt: '2027-02-01T00:00:00Z' });

    await operator.post(`/admin/campaigns/${campaign.id}/end`);

    const response = await operator.get('/admin/campaigns');
    expect(response.body.items).toMatchObject([{ id: campaign.id, endsAt: '2027-01-07T09:00:00.000Z' }]);
  });
});
