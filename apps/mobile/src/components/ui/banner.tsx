import { makeStyles, useTheme } from '@rneui/themed';
import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';
import { TONE_COLORS, type Tone } from '@/theme/colors';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import type { ButtonAction } from './button';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
}

export function Banner({
  message,
  tone = 'neutral',
  icon = 'information-circle-outline',
  action,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  const { foreground, background } = TONE_COLORS[tone];
  const isError = tone === 'error';
  useAnnouncement(isError && message);

  return (
    <Row wrap justify="flex-end" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Row style={styles.message}>
        <Icon name={icon} color={foreground} />
        <Text variant="detail" role={isError ? 'alert' : undefined} aria-live={isError ? 'off' : 'polite'}>
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable style={styles.action} onPress={action.onPress}>
          <Text variant="label" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  banner: { rowGap: 0, paddingVertical: spacing.xs, paddingHorizontal: spacing.md, borderRadius: radius.card },
  // The action moves to its own line when less than the basis would remain for the message.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingVertical: spacing.sm },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
}));
