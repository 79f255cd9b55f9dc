import type { Photo } from '@semt/domain';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { Column, Icon, Text } from '@/components/ui';
import { getServerUrl } from '@/lib/api/server-url';

/** Takes the photo's own shape, because the gallery limits panning to the size of its page. */
export function ViewerPage({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(width / height);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Column align="center">
        <Icon name="cloud-offline-outline" size={36} color="onImage" />
        <Text color="onImage" align="center">
          {t('photoViewer.loadFailed')}
        </Text>
      </Column>
    );
  }
  return (
    <Image
      source={getServerUrl(photo.url)}
      placeholder={{ uri: getServerUrl(photo.thumbnailUrl) }}
      contentFit="contain"
      placeholderContentFit="contain"
      // Keeps the full resolution for zooming.
      allowDownscaling={false}
      style={fitContainer(aspectRatio, { width, height })}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setHasFailed(true)}
    />
  );
}
