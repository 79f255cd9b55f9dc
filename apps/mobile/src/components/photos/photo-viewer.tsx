import { makeStyles } from '@rneui/themed';
import type { Photo } from '@semt/domain';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { IconButton, Row, Text } from '@/components/ui';

import { CreditLabel } from './credit-label';
import { ViewerPage } from './viewer-page';

const BUTTON_COLORS = { color: 'onImage', background: 'imageScrim' } as const;

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  onClose: () => void;
}

function renderPage(photo: Photo): ReactElement {
  return <ViewerPage photo={photo} />;
}

/** Covers the screen while it is mounted. A swipe pages, a pinch or double tap zooms, and a swipe down closes. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const credit = photos[index]?.credit;

  function renderPageButton(direction: 'back' | 'forward', targetIndex: number): ReactNode {
    return (
      photos.length > 1 && (
        <IconButton
          {...BUTTON_COLORS}
          icon={`chevron-${direction}`}
          label={t(`photoViewer.${direction}`)}
          isDisabled={!photos[targetIndex]}
          onPress={() => {
            galleryRef.current?.setIndex(targetIndex);
            setIndex(targetIndex);
          }}
        />
      )
    );
  }

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a Modal lies outside the app's own gesture root. */}
      <GestureHandlerRootView style={styles.viewer} onAccessibilityEscape={onClose}>
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          keyExtractor={({ id }) => id}
          renderItem={renderPage}
          windowSize={3}
          maxScale={3}
          onIndexChange={setIndex}
          onSwipe={(direction) => direction === 'down' && onClose()}
        />
        <Row justify="space-between" style={[styles.bar, { top: insets.top }]}>
          <IconButton {...BUTTON_COLORS} icon="close" label={t('common.close')} onPress={onClose} />
          <Text variant="label" color="onImage" aria-live="polite" style={styles.position}>
            {t('photoViewer.position', { position: index + 1, total: photos.length })}
          </Text>
        </Row>
        <Row style={[styles.bar, { bottom: insets.bottom }]}>
          {renderPageButton('back', index - 1)}
          <View style={styles.credit}>{credit && <CreditLabel credit={credit} />}</View>
          {renderPageButton('forward', index + 1)}
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  viewer: { flex: 1, backgroundColor: colors.photoBackground },
  bar: { position: 'absolute', left: 0, right: 0, padding: spacing.md, pointerEvents: 'box-none' },
  position: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.cover,
    backgroundColor: colors.imageScrim,
  },
  credit: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
}));
