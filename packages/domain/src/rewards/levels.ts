/** In ascending order. */
export const LEVELS = ['bronze', 'silver', 'gold', 'platinum', 'diamond'] as const;
export type Level = (typeof LEVELS)[number];

/** The lifetime points at which each level starts. */
export const LEVEL_THRESHOLDS: Record<Level, number> = {
  bronze: 0,
  silver: 500,
  gold: 1500,
  platinum: 4000,
  diamond: 10_000,
};

export interface LevelProgress {
  nextLevel: Level;
  remainingPoints: number;
  /** From 0 at the current level's threshold to 1 at the next level's. */
  fraction: number;
}

export function getLevel(lifetimePoints: number): Level {
  return LEVELS.findLast((level) => lifetimePoints >= LEVEL_THRESHOLDS[level]) ?? 'bronze';
}

/** Returns null at the highest level. */
export function calculateLevelProgress(lifetimePoints: number): LevelProgress | null {
  const nextLevel = LEVELS.find((level) => lifetimePoints < LEVEL_THRESHOLDS[level]);
  if (!nextLevel) {
    return null;
  }
  const currentThreshold = LEVEL_THRESHOLDS[getLevel(lifetimePoints)];
  const nextThreshold = LEVEL_THRESHOLDS[nextLevel];
  return {
    nextLevel,
    remainingPoints: nextThreshold - lifetimePoints,
    fraction: (lifetimePoints - currentThreshold) / (nextThreshold - currentThreshold),
  };
}
