import { makeStyles } from '@rneui/themed';
import type { Review } from '@semt/domain';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Row, Touchable } from '@/components/ui';
import { getServerUrl } from '@/lib/api/server-url';

export function ReviewPhotos({ review: { gallery, authorName } }: { review: Review }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const credit = { author: authorName ?? t('reviews.anonymousAuthor'), licence: null, sourceUrl: null };

  return (
    <Row wrap>
      {gallery.map(({ id, thumbnailUrl }, index) => (
        <Touchable
          key={id}
          aria-label={t('photoViewer.position', { position: index + 1, total: gallery.length })}
          onPress={() => setViewerIndex(index)}
        >
          <Image source={getServerUrl(thumbnailUrl)} transition={200} style={styles.thumbnail} />
        </Touchable>
      ))}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={gallery.map((photo) => ({ ...photo, credit }))}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  thumbnail: { width: 96, height: 96, borderRadius: radius.small, backgroundColor: colors.surfaceStrong },
}));
