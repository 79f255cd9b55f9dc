import type { Dependencies } from '@semt/server/dependencies';
import { createCampaign } from '@semt/server/features/campaigns/campaigns.service';
import { createCode } from '@semt/server/features/codes/codes.service';
import { redeemCode } from '@semt/server/features/redemptions/redemptions.service';
import { recordDailyVisit } from '@semt/server/features/rewards/rewards.service';
import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

import { rewindClock, type SampleEvent } from './past-clock';
import { getSamplePlaceId } from './sample-place-id';
import type { SampleAccounts } from './seed-accounts';
import { getRowByName, readTable } from './table-reader';

interface SampleCampaign {
  id: string;
  name: string;
}

const CAMPAIGN_AGE_DAYS = 14;
const STREAK_DAYS = 9;
const REDEMPTION_AGE_DAYS = 5;

const CAMPAIGNS = readTable(
  'campaigns.csv',
  z.object({
    name: z.string(),
    rewardText: z.string(),
    costPoints: z.coerce.number(),
    remainingDays: z.coerce.number(),
    codeTtlHours: z.coerce.number(),
    dailyQuotaPerVenue: z.coerce.number(),
    venueSlugs: z.string(),
  }),
);

export function seedCampaigns(dependencies: Dependencies, operatorId: string): Promise<SampleCampaign[]> {
  const now = dependencies.clock.now();
  return Promise.all(
    CAMPAIGNS.map(async ({ name, remainingDays, venueSlugs, ...fields }) => {
      const { id } = await createCampaign(dependencies, operatorId, {
        ...fields,
        title: name,
        startsAt: subDays(now, CAMPAIGN_AGE_DAYS).toISOString(),
        endsAt: addDays(now, remainingDays).toISOString(),
        venueIds: venueSlugs.split(' ').map(getSamplePlaceId),
      });
      return { id, name };
    }),
  );
}

async function seedRedeemedCode(
  dependencies: Dependencies,
  { explorerId, operatorId }: SampleAccounts,
  campaignId: string,
): Promise<void> {
  const pastDependencies = rewindClock(dependencies, REDEMPTION_AGE_DAYS);
  const { value } = await createCode(pastDependencies, explorerId, campaignId);
  await redeemCode(pastDependencies, {
    staffId: operatorId,
    placeId: getSamplePlaceId('uc-top-dondurma'),
    codeValue: value,
  });
}

/** Gives the explorer a streak, a redeemed code and an active code. The codes spend points from earlier reviews. */
export function listRewardEvents(
  dependencies: Dependencies,
  accounts: SampleAccounts,
  campaigns: SampleCampaign[],
): SampleEvent[] {
  const dailyVisits = Array.from({ length: STREAK_DAYS }, (_, ageDays) => ({
    ageDays,
    run: () => recordDailyVisit(rewindClock(dependencies, ageDays), accounts.explorerId),
  }));
  const dessertCampaignId = getRowByName(campaigns, 'Tatlı molası').id;
  const coffeeCampaignId = getRowByName(campaigns, 'Kahven bizden').id;
  return [
    ...dailyVisits,
    { ageDays: REDEMPTION_AGE_DAYS, run: () => seedRedeemedCode(dependencies, accounts, dessertCampaignId) },
    { ageDays: 0, run: () => createCode(dependencies, accounts.explorerId, coffeeCampaignId) },
  ];
}
