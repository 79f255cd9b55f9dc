import { Button, Text, Title } from '@mantine/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkCircle, IoCloseCircle, IoHelpCircle } from 'react-icons/io5';

import { hasErrorCode } from '@/api/request-error';
import { translateError } from '@/i18n/translate-error';

import classes from './redeem.module.css';

const ICONS = { success: IoCheckmarkCircle, warning: IoHelpCircle, error: IoCloseCircle };

interface RedemptionResultProps extends PropsWithChildren {
  tone: keyof typeof ICONS;
  title: string;
  codeValue: string;
}

export function RedemptionResult({ tone, title, codeValue, children }: RedemptionResultProps): ReactElement {
  const Icon = ICONS[tone];
  return (
    <div role="alert" data-tone={tone} className={classes.panel}>
      <Icon size={88} aria-hidden />
      <Title order={2} size="1.75rem">
        {title}
      </Title>
      <Text size="lg" fw={500} lh={1.35}>
        {children}
      </Text>
      <Text size="sm" lts="0.15em">
        {codeValue}
      </Text>
    </div>
  );
}

interface RefusalResultProps {
  error: Error | null;
  codeValue: string;
  onCorrect?(): void;
  onDone(): void;
}

export function RefusalResult({ error, codeValue, onCorrect, onDone }: RefusalResultProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RedemptionResult tone="error" title={t('redeem.refused')} codeValue={codeValue}>
        {translateError(error)}
      </RedemptionResult>
      {onCorrect && hasErrorCode(error, 'code_unknown') && (
        <Button mih={56} onClick={onCorrect}>
          {t('redeem.correct')}
        </Button>
      )}
      <Button variant="default" mih={56} onClick={onDone}>
        {t('redeem.next')}
      </Button>
    </>
  );
}
