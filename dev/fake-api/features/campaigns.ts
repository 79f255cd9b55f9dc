import { randomUUID } from 'node:crypto';

import { getCampaignStatus, type Campaign, type Place } from '@semt/domain';
import { requireRecord } from '@semt/server/http/api-error';
import { addDays } from 'date-fns/addDays';
import { Router } from 'express';

import type { FakeData } from '../fake-data';
import { selectPage } from '../requests';

/** Adds an active campaign that costs 200 points, unless `fields` says otherwise. */
export function addCampaign(data: FakeData, venues: Place[], fields: Partial<Campaign> = {}): Campaign {
  const campaign: Campaign = {
    id: randomUUID(),
    title: 'Kahve molası',
    rewardText: 'Bir fincan Türk kahvesi',
    costPoints: 200,
    startsAt: addDays(data.clock.now(), -1).toISOString(),
    endsAt: addDays(data.clock.now(), 30).toISOString(),
    codeTtlHours: 3,
    dailyQuotaPerVenue: 10,
    venueIds: venues.map(({ id }) => id),
    venues: venues.map((venue) => ({ ...venue, isQuotaFull: false })),
    ...fields,
  };
  data.campaigns.push(campaign);
  return campaign;
}

export function getCampaign(data: FakeData, campaignId: string): Campaign {
  const campaign = data.campaigns.find(({ id }) => id === campaignId);
  return requireRecord(campaign, 'campaignId', campaignId);
}

export function listActiveCampaigns({ campaigns, clock }: FakeData): Campaign[] {
  return campaigns.filter((campaign) => getCampaignStatus(campaign, clock.now()) === 'active');
}

export function createCampaignsRouter(data: FakeData): Router {
  return Router()
    .get('/campaigns', (request, response) => response.json(selectPage(listActiveCampaigns(data), request)))
    .get('/campaigns/:id', (request, response) => response.json(getCampaign(data, request.params.id)));
}
