import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';

import { Icon, Row, Text, type IconName } from '@/components/ui';

/** Small text that stays legible on any cover. */
export function CoverLabel({ label, icon }: { label: string; icon?: IconName }): ReactNode {
  return (
    <Row gap="xs" style={useStyles().label}>
      {icon && <Icon name={icon} size={12} color="onImage" />}
      <Text variant="micro" color="onImage" numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  label: {
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.imageScrim,
  },
}));
