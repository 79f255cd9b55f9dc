import { makeStyles, useTheme } from '@rneui/themed';
import type { ReviewEligibility } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button, ButtonRow, Card, Column, Icon, Row, Text, type IconName } from '@/components/ui';
import type { LocationCheck } from '@/hooks/mutations/use-location-check';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { TONE_COLORS, type Tone } from '@/theme/colors';

import { RING_SIZE, SamplingRing } from './sampling-ring';
import { useVerificationText, type VerificationStage } from './use-verification-text';

const STAGE_ICONS: Record<Exclude<VerificationStage, 'sampling'>, { icon: IconName; tone: Tone }> = {
  offer: { icon: 'location', tone: 'accent' },
  explanation: { icon: 'navigate', tone: 'accent' },
  failed: { icon: 'alert-circle', tone: 'warning' },
  verified: { icon: 'shield-checkmark', tone: 'success' },
};

function StageIcon({ icon, tone }: { icon: IconName; tone: Tone }): ReactNode {
  return (
    <View style={useStyles().icon}>
      <Icon name={icon} size={26} color={TONE_COLORS[tone].foreground} />
    </View>
  );
}

interface VerificationCardProps {
  check: LocationCheck;
  /** Undefined for a guest. */
  eligibility: ReviewEligibility | undefined;
}

export function VerificationCard({ check, eligibility }: VerificationCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const { stage, title, message } = useVerificationText(check, eligibility);
  const isLargeText = useIsLargeText();
  const needsSettings = check.outcome === 'denied' || check.outcome === 'approximate';
  useAnnouncement(Boolean(check.hasSamplingStarted || check.outcome || check.error) && `${title}. ${message}`);

  return (
    <Card style={stage === 'verified' && { backgroundColor: colors.successSurface }}>
      <Column gap="md">
        <Row gap="md">
          {stage === 'sampling' ? <SamplingRing /> : !isLargeText && <StageIcon {...STAGE_ICONS[stage]} />}
          <Column gap="xxs" flex={1}>
            <Text variant="heading">{title}</Text>
            <Text variant="detail" color="textMuted" role={stage === 'failed' ? 'alert' : undefined}>
              {message}
            </Text>
          </Column>
        </Row>
        {stage !== 'sampling' && stage !== 'verified' && (
          <ButtonRow>
            {needsSettings && (
              <Button variant="secondary" label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
            )}
            <Button
              variant="secondary"
              label={t(`verification.${stage}.action`)}
              isLoading={check.isRunning}
              onPress={check.start}
            />
          </ButtonRow>
        )}
      </Column>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  icon: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
}));
