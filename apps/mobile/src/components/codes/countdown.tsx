import { secondsInDay } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { useNow } from '@/hooks/use-now';

type CountdownProps = { expiresAt: string } & Pick<ComponentProps<typeof Text>, 'variant' | 'color'>;

/** "02:59:07" or "1 day 02:59:07". It is the only part of its screen that renders every second. */
export function Countdown({ expiresAt, ...textProps }: CountdownProps): ReactNode {
  const { t } = useTranslation();
  const remainingSeconds = Math.max(differenceInSeconds(expiresAt, useNow(1000)), 0);
  const dayCount = Math.floor(remainingSeconds / secondsInDay);
  const time = [(remainingSeconds / 3600) % 24, (remainingSeconds / 60) % 60, remainingSeconds % 60]
    .map((value) => String(Math.floor(value)).padStart(2, '0'))
    .join(':');

  return (
    <Text role="timer" style={styles.digits} {...textProps}>
      {dayCount > 0 ? t('codes.countdownWithDays', { count: dayCount, time }) : time}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
