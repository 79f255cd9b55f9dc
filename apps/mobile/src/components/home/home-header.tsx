import { getIstanbulTime } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { useUser } from '@/hooks/queries/use-user';
import { useNow } from '@/hooks/use-now';

function getDayPeriod(now: Date): 'morning' | 'afternoon' | 'evening' {
  const time = getIstanbulTime(now);
  if (time < '05:00' || time >= '18:00') {
    return 'evening';
  }
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const greeting = t(`home.greeting.${getDayPeriod(useNow())}`);
  const displayName = useUser().data?.displayName;

  return (
    <Row wrap justify="space-between">
      <Column gap="xxs" style={styles.titles}>
        <Text variant="bodyStrong" color="accent">
          {displayName ? `${greeting}, ${displayName}` : greeting}
        </Text>
        <Text role="heading" variant="display">
          {t('home.headline')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ titles: { flexShrink: 1 } });
