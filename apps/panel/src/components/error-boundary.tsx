import { Button } from '@mantine/core';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { IoCloudOfflineOutline } from 'react-icons/io5';

import { i18n } from '@/i18n/i18n';

import { EmptyState } from './empty-state';

/** Also catches a route whose script cannot be loaded, offline or after a release has replaced it. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState icon={IoCloudOfflineOutline} title={i18n.t('common.loadFailed')}>
        <Button onClick={() => location.reload()}>{i18n.t('common.reload')}</Button>
      </EmptyState>
    );
  }
}
