import { Button, Stack } from '@mantine/core';
import { SHORT_CODE_LENGTH, shortCodeSchema } from '@semt/domain';
import QrScanner from 'qr-scanner';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';

import classes from './redeem.module.css';

interface CodeScannerProps {
  onScan(codeValue: string): void;
  onClose(): void;
}

export function CodeScanner({ onScan, onClose }: CodeScannerProps): ReactElement {
  const { t } = useTranslation();
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [hasForeignCode, setHasForeignCode] = useState(false);

  // Tables carry other QR codes too, such as a link to the menu.
  const handleResult = useEffectEvent((text: string) => {
    const { data: codeValue } = shortCodeSchema.safeParse(text);
    if (codeValue?.length === SHORT_CODE_LENGTH) {
      onScan(codeValue);
    } else {
      setHasForeignCode(true);
    }
  });

  useEffect(() => {
    if (!video) {
      return;
    }
    const scanner = new QrScanner(video, ({ data }) => handleResult(data), {
      maxScansPerSecond: 10,
      returnDetailedScanResult: true,
    });
    scanner.start().catch(() => setHasCameraFailed(true));
    return () => scanner.destroy();
  }, [video]);

  return (
    <Sheet title={t('redeem.scan')} onClose={onClose}>
      <Stack>
        {hasCameraFailed ? (
          <Notice tone="error">{t(window.isSecureContext ? 'redeem.cameraFailed' : 'redeem.cameraNeedsHttps')}</Notice>
        ) : (
          <div className={classes.viewfinder}>
            <video ref={setVideo} aria-label={t('redeem.camera')} />
          </div>
        )}
        {hasForeignCode && <Notice tone="warning">{t('redeem.foreignCode')}</Notice>}
        <Button variant="default" onClick={onClose}>
          {t('redeem.stopScanning')}
        </Button>
      </Stack>
    </Sheet>
  );
}
