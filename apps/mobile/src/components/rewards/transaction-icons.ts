import type { PointTransactionType } from '@semt/domain';

import type { IconName } from '@/components/ui';

export const TRANSACTION_ICONS: Record<PointTransactionType, IconName> = {
  review: 'star-outline',
  verifiedBonus: 'location-outline',
  reviewReversal: 'remove-circle-outline',
  reservation: 'restaurant-outline',
  streak: 'flame-outline',
  codeHold: 'hourglass-outline',
  codeRelease: 'arrow-undo-outline',
  codeSpend: 'gift-outline',
};
