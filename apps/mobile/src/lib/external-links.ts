import type { Position } from '@semt/domain';
import { Linking, Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { showToast } from '@/store/toast-store';

export const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** Never rejects: a URL that no app handles shows a toast. */
export async function openUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    showToast({ message: i18n.t('common.linkFailed'), tone: 'error' });
  }
}

export function openDirections({ lat, lng }: Position): void {
  void openUrl(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`,
  );
}

export function callPhone(phone: string): void {
  void openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`);
}
