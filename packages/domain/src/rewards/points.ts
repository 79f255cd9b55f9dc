/** Points for each kind of contribution. */
export const EARNED_POINTS = { review: 20, verifiedBonus: 30, reservation: 50 } as const;
export type EarningType = keyof typeof EARNED_POINTS;

/** What a review earns in all, once it is visible. */
export function calculateReviewPoints(isVerified: boolean): number {
  return EARNED_POINTS.review + (isVerified ? EARNED_POINTS.verifiedBonus : 0);
}

const CODE_TRANSACTION_TYPES = ['codeHold', 'codeRelease', 'codeSpend'] as const;
export const POINT_TRANSACTION_TYPES = [
  'review',
  'verifiedBonus',
  'reviewReversal',
  'reservation',
  'streak',
  ...CODE_TRANSACTION_TYPES,
] as const;
export type PointTransactionType = (typeof POINT_TRANSACTION_TYPES)[number];

/** Spending never lowers the level, so code movements leave lifetime points unchanged. */
export function affectsLifetimePoints(type: PointTransactionType): boolean {
  return !CODE_TRANSACTION_TYPES.some((codeType) => codeType === type);
}
