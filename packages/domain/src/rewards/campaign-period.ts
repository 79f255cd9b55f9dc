import type { Campaign } from './campaign-schemas';

export type CampaignStatus = 'scheduled' | 'active' | 'ended';

/** A campaign is active while `startsAt <= now < endsAt`. */
export function getCampaignStatus(
  { startsAt, endsAt }: Pick<Campaign, 'startsAt' | 'endsAt'>,
  now: Date,
): CampaignStatus {
  if (now >= new Date(endsAt)) {
    return 'ended';
  }
  return now >= new Date(startsAt) ? 'active' : 'scheduled';
}
