import { Badge, Button, Text, Title } from '@mantine/core';
import type { Code } from '@semt/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoGiftOutline } from 'react-icons/io5';

import { isRefusal } from '@/api/request-error';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { formatInstant } from '@/i18n/formatters';
import { redeemCode } from '@/services/redemptions.service';

import classes from './redeem.module.css';
import { RedemptionResult, RefusalResult } from './redemption-result';

interface RedemptionConfirmationProps {
  placeId: string;
  code: Code;
  onDone(): void;
}

export function RedemptionConfirmation({ placeId, code, onDone }: RedemptionConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const idempotencyKey = useIdempotencyKey();
  const redemption = useMutation({ mutationFn: () => redeemCode(placeId, code.value, idempotencyKey) });

  if (redemption.isSuccess) {
    return (
      <>
        <RedemptionResult tone="success" title={t('redeem.redeemed')} codeValue={code.value}>
          {t('redeem.giveReward', { reward: code.campaign.rewardText })}
        </RedemptionResult>
        {/* The margin keeps the second tap of a double tap on the confirm button from dismissing the result. */}
        <Button variant="default" mih={56} mt={72} onClick={onDone}>
          {t('redeem.next')}
        </Button>
      </>
    );
  }
  if (isRefusal(redemption.error)) {
    return <RefusalResult error={redemption.error} codeValue={code.value} onDone={onDone} />;
  }
  return (
    <>
      {redemption.isError ? (
        <RedemptionResult tone="warning" title={t('redeem.uncertain')} codeValue={code.value}>
          {t('redeem.uncertainHint')}
        </RedemptionResult>
      ) : (
        <div role="status" className={classes.panel}>
          <IoGiftOutline size={48} color="var(--accent)" aria-hidden />
          <Text c="dimmed">{code.campaign.title}</Text>
          <Title order={2} size="1.5rem">
            {code.campaign.rewardText}
          </Title>
          <Badge data-tone="neutral" mt="sm">
            {t(redemption.isPending ? 'redeem.sending' : 'redeem.valid')}
          </Badge>
          <Text size="sm" c="dimmed">
            {t('redeem.validUntil', { instant: formatInstant(code.expiresAt) })}
          </Text>
        </div>
      )}
      <Button mih={56} loading={redemption.isPending} onClick={() => redemption.mutate()}>
        {t(redemption.isError ? 'common.retry' : 'redeem.confirm')}
      </Button>
      <Button variant="default" mih={56} disabled={redemption.isPending} onClick={onDone}>
        {t('common.goBack')}
      </Button>
    </>
  );
}
