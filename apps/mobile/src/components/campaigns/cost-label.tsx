import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';

import { usePointsText } from '@/components/rewards/use-points-text';
import { GoldGradient, Icon, Text } from '@/components/ui';

export function CostLabel({ costPoints }: { costPoints: number }): ReactNode {
  const { formatPoints } = usePointsText();
  return (
    <GoldGradient style={useStyles().label}>
      <Icon name="gift" size={14} color="onPrimary" />
      <Text variant="label" color="onPrimary">
        {formatPoints(costPoints)}
      </Text>
    </GoldGradient>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
  },
}));
