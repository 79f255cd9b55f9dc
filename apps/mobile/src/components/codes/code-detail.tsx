import type { Code, CodeStatus } from '@semt/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { CampaignVenues } from '@/components/campaigns/campaign-venues';
import { Button, Column, QueryFallback, ScrollScreen, Skeleton, StaleDataBanner, Text } from '@/components/ui';
import { useCode } from '@/hooks/queries/use-codes';
import { playSuccessHaptic } from '@/lib/haptics';
import { openCampaign } from '@/lib/navigation';

import { CancelCodeButton } from './cancel-code-button';
import { CodeOutcome } from './code-outcome';
import { useCodeStatus } from './code-status';
import { CodeTicket } from './code-ticket';

/** Announces a status that changes while the screen is open. */
function useStatusAnnouncement(status: CodeStatus): void {
  const { t } = useTranslation();
  const [initialStatus] = useState(status);

  useEffect(() => {
    if (status === initialStatus) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(t(`codes.statuses.${status}`));
    if (status === 'redeemed') {
      playSuccessHaptic();
    }
  }, [status, initialStatus, t]);
}

/** `staleDataBanner` follows the ticket, so that a failed poll does not move the QR under a scanner. */
function CodeContent({ code, staleDataBanner }: { code: Code; staleDataBanner: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const status = useCodeStatus(code);
  useStatusAnnouncement(status);

  if (status !== 'active') {
    return (
      <>
        <CodeOutcome code={code} status={status} />
        {staleDataBanner}
        <Button variant="secondary" label={t('codes.openCampaign')} onPress={() => openCampaign(code.campaignId)} />
      </>
    );
  }
  return (
    <>
      <Column>
        <CodeTicket code={code} />
        <Text variant="detail" color="textMuted" align="center">
          {t('codes.instruction')}
        </Text>
      </Column>
      {staleDataBanner}
      <CancelCodeButton code={code} />
      <CampaignVenues venues={code.campaign.venues} />
    </>
  );
}

export function CodeDetail({ codeId }: { codeId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useCode(codeId);
  return (
    <ScrollScreen title={t('codes.title')} onRefresh={query.refetch}>
      {query.data ? (
        <CodeContent code={query.data} staleDataBanner={query.isRefetchError && <StaleDataBanner query={query} />} />
      ) : (
        <QueryFallback
          query={query}
          skeleton={<Skeleton height={520} radius="cover" />}
          errorTitle={t('codes.errorTitle')}
        />
      )}
    </ScrollScreen>
  );
}
