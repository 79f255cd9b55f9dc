import { makeStyles } from '@rneui/themed';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useDeviceServices } from '@/device/device-services';
import type { PhotoSource } from '@/device/photo-picker';
import type { DraftPhoto } from '@/store/review-draft-store';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

const TILE_SIZE = 80;
const SOURCE_ICONS = { library: 'images-outline', camera: 'camera-outline' } as const;

interface DraftPhotoTileProps {
  photo: DraftPhoto;
  /** From 1. */
  position: number;
  onRemove: () => void;
}

export function DraftPhotoTile({ photo, position, onRemove }: DraftPhotoTileProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { photoPicker } = useDeviceServices();
  return (
    <View style={[styles.tile, photo.isRejected && styles.rejectedTile]}>
      {photo.isRejected ? (
        <Icon name="alert-circle" size={28} color="error" />
      ) : (
        <Image source={photoPicker.getUri(photo.fileName)} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      )}
      <Touchable
        aria-label={t('reviewEditor.photos.remove', { position })}
        style={styles.removeButton}
        onPress={onRemove}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color="onImage" />
        </View>
      </Touchable>
    </View>
  );
}

interface PhotoSourceTileProps {
  source: PhotoSource;
  isDisabled: boolean;
  onPress: () => void;
}

export function PhotoSourceTile({ source, isDisabled, onPress }: PhotoSourceTileProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable disabled={isDisabled} style={[styles.tile, styles.sourceTile]} onPress={onPress}>
      <Icon name={SOURCE_ICONS[source]} size={24} color="accent" />
      <Text variant="caption">{t(`reviewEditor.photos.${source}`)}</Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceStrong,
  },
  rejectedTile: { borderWidth: 1, borderColor: colors.error, backgroundColor: colors.errorSurface },
  sourceTile: { gap: spacing.xs, padding: spacing.sm, backgroundColor: colors.accentSurface },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radius.full, backgroundColor: colors.imageScrim },
}));
