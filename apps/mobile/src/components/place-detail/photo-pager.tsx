import { makeStyles, useTheme } from '@rneui/themed';
import type { Place } from '@semt/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, useWindowDimensions, View } from 'react-native';

import { CreditLabel } from '@/components/photos/credit-label';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { CoverLabel } from '@/components/places/cover-label';
import { PlaceCover } from '@/components/places/place-cover';
import { usePlaceText } from '@/components/places/use-place-text';
import { Row } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

export const PAGER_HEIGHT = 320;

export function PhotoPager({ place }: { place: Place }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const { width } = useWindowDimensions();
  const name = usePlaceText().formatName(place);
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const total = place.gallery.length;
  const credit = place.gallery[pageIndex]?.credit;
  const pageStyle = [styles.page, { width }];

  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        data={place.gallery}
        renderItem={({ item, index }) => (
          <Pressable
            role="button"
            aria-label={t('place.photo.label', { name, position: index + 1, total })}
            onPress={() => setViewerIndex(index)}
          >
            <PlaceCover place={place} photoUrl={item.url} style={pageStyle} />
          </Pressable>
        )}
        ListEmptyComponent={<PlaceCover place={place} style={pageStyle} />}
        initialNumToRender={1}
        windowSize={3}
        scrollEnabled={total > 1}
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
      />
      <LinearGradient colors={[colors.backdrop, colors.transparent]} style={styles.statusBarScrim} />
      <Row style={styles.labels}>
        <View style={styles.credit}>{credit && <CreditLabel credit={credit} />}</View>
        {total > 1 && <CoverLabel icon="images-outline" label={`${pageIndex + 1}/${total}`} />}
      </Row>
      {viewerIndex !== null && (
        <PhotoViewer photos={place.gallery} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  page: { height: PAGER_HEIGHT, borderRadius: 0 },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, height: 96, pointerEvents: 'none' },
  labels: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: radius.cover,
    minHeight: MIN_TOUCH_SIZE,
    pointerEvents: 'box-none',
  },
  credit: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
}));
