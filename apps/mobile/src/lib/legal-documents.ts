import { i18n } from '@/i18n/i18n';

import { getServerUrl } from './api/server-url';
import { openUrl } from './external-links';

export const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

export function openLegalDocument(documentName: (typeof LEGAL_DOCUMENTS)[number]): void {
  openUrl(getServerUrl(`/${documentName}?lang=${i18n.language}`));
}
