import { makeStyles, useTheme } from '@rneui/themed';
import type { ReactNode } from 'react';

import { TONE_COLORS, type Tone } from '@/theme/colors';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status or attribute that cannot be pressed. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="caption" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
  },
}));
