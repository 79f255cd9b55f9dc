import { makeStyles } from '@rneui/themed';
import type { Place } from '@semt/domain';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FavouriteButton } from '@/components/favourites/favourite-button';
import { usePlaceText } from '@/components/places/use-place-text';
import { BackButton, IconButton, Row, Text } from '@/components/ui';
import { getServerUrl } from '@/lib/api/server-url';
import { getPlacePath } from '@/lib/navigation';
import { MAX_PINNED_FONT_SCALE } from '@/theme/text-scale';

/** Floats over the photo, and becomes a header with the name once the photo has scrolled away. */
export function PlaceTopBar({ place, isOpaque }: { place: Place; isOpaque: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const name = usePlaceText().formatName(place);

  function sharePlace(): void {
    // Android ignores the `url` field, so the link is part of the message.
    void Share.share({ message: `${name}\n${getServerUrl(getPlacePath(place.id))}` });
  }

  return (
    <View style={[styles.bar, isOpaque && styles.opaqueBar, { paddingTop: insets.top }]}>
      {isFocused && !isOpaque && <StatusBar style="light" />}
      <Row style={styles.content}>
        <BackButton />
        <View style={styles.title}>
          {isOpaque && (
            <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
              {name}
            </Text>
          )}
        </View>
        <IconButton icon="share-outline" label={t('common.share')} onPress={sharePlace} />
        <FavouriteButton place={place} />
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  opaqueBar: {
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  content: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  title: { flex: 1, pointerEvents: 'none' },
}));
