import type { BadgeKey, Level, RewardsSummary } from '@semt/domain';

export type Celebration =
  { kind: 'points'; amount: number } | { kind: 'level'; level: Level } | { kind: 'badge'; badgeKey: BadgeKey };

/** Compares lifetime points, which a released hold leaves unchanged. */
export function listCelebrations(previous: RewardsSummary, current: RewardsSummary): Celebration[] {
  const celebrations: Celebration[] = [];
  const earnedPoints = current.lifetimePoints - previous.lifetimePoints;
  if (earnedPoints > 0) {
    celebrations.push({ kind: 'points', amount: earnedPoints });
  }
  if (earnedPoints > 0 && current.level !== previous.level) {
    celebrations.push({ kind: 'level', level: current.level });
  }
  for (const { key } of current.badges) {
    if (!previous.badges.some((badge) => badge.key === key)) {
      celebrations.push({ kind: 'badge', badgeKey: key });
    }
  }
  return celebrations;
}
