import type { BadgeProgress } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BadgeArtwork } from '@/components/artwork/badge-artwork';
import { Card, Column, Icon, ProgressBar, QueryState, Row, Section, Skeleton, Text } from '@/components/ui';
import { useBadgeProgress } from '@/hooks/queries/use-rewards';
import { useFormatters } from '@/i18n/use-formatters';

/** At the default text size. */
const MIN_TILE_WIDTH = 136;

function BadgeTile({ badge: { key, currentCount, targetCount, earnedAt } }: { badge: BadgeProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const name = t(`rewards.badges.items.${key}.name`);

  return (
    <Card style={[styles.flexible, { flexBasis: MIN_TILE_WIDTH * Math.max(fontScale, 1) }]}>
      <Column gap="xs" align="center" style={styles.flexible}>
        <BadgeArtwork badgeKey={key} isEarned={earnedAt !== null} size={76} />
        <Text variant="bodyStrong" align="center">
          {name}
        </Text>
        <Text variant="detail" color="textMuted" align="center">
          {t(`rewards.badges.items.${key}.criterion`)}
        </Text>
      </Column>
      {earnedAt ? (
        <Row gap="xs" justify="center">
          <Icon name="checkmark-circle" size={16} color="success" />
          <Text variant="caption" color="success">
            {t('rewards.badges.earned', { date: formatDate(earnedAt, 'short') })}
          </Text>
        </Row>
      ) : (
        <Row>
          <Column flex={1}>
            <ProgressBar fraction={currentCount / targetCount} accessibilityLabel={name} />
          </Column>
          <Text variant="caption" color="textMuted">
            {currentCount}/{targetCount}
          </Text>
        </Row>
      )}
    </Card>
  );
}

export function BadgeGrid(): ReactNode {
  const { t } = useTranslation();
  const tileSkeleton = <Skeleton width="48%" height={200} radius="card" />;
  const skeleton = (
    <Row justify="space-between">
      {tileSkeleton}
      {tileSkeleton}
    </Row>
  );

  return (
    <Column gap="md">
      <QueryState query={useBadgeProgress()} skeleton={skeleton} errorTitle={t('rewards.badges.errorTitle')}>
        {(badges) => (
          <Section
            variant="heading"
            title={t('rewards.badges.summary', {
              earnedCount: badges.filter(({ earnedAt }) => earnedAt).length,
              totalCount: badges.length,
            })}
            subtitle={t('rewards.badges.visitNote')}
          >
            <Row wrap align="stretch">
              {badges.map((badge) => (
                <BadgeTile key={badge.key} badge={badge} />
              ))}
            </Row>
          </Section>
        )}
      </QueryState>
    </Column>
  );
}

const styles = StyleSheet.create({ flexible: { flexGrow: 1, flexShrink: 1 } });
