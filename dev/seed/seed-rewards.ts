import type { Dependencies } from '@semt/server/dependencies';
import { createCampaign } from '@semt/server/features/campaigns/campaigns.service';
import { createCode } from '@semt/server/features/codes/codes.service';
import { redeemCode } from '@semt/server/features/redemptions/redemptions.service';
import { recordDailyVisit } from '@semt/server/features/rewards/rewards.service';
import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

import { rewindClock } from './past-clock';
import { getSamplePlaceId } from './sample-place-id';
import type { SampleAccounts } from './seed-accounts';
import { getRowByName, readTable } from './table-reader';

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

function seedCampaigns(dependencies: Dependencies, operatorId: string): Promise<{ id: string; name: string }[]> {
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

async function seedStreak(dependencies: Dependencies, userId: string): Promise<void> {
  for (let ageDays = STREAK_DAYS - 1; ageDays >= 0; ageDays--) {
    await recordDailyVisit(rewindClock(dependencies, ageDays), userId);
  }
}

/** Gives the explorer a streak, a redeemed code and an active code. The codes spend points from earlier reviews. */
export async function seedRewards(
  dependencies: Dependencies,
  { explorerId, operatorId }: SampleAccounts,
): Promise<void> {
  const campaigns = await seedCampaigns(dependencies, operatorId);
  await seedStreak(dependencies, explorerId);

  const pastDependencies = rewindClock(dependencies, REDEMPTION_AGE_DAYS);
  const { value } = await createCode(pastDependencies, explorerId, getRowByName(campaigns, 'Tatlı molası').id);
  await redeemCode(pastDependencies, {
    staffId: operatorId,
    placeId: getSamplePlaceId('uc-top-dondurma'),
    codeValue: value,
  });

  await createCode(dependencies, explorerId, getRowByName(campaigns, 'Kahven bizden').id);
}
