import { makeStyles } from '@rneui/themed';
import { VIBE_TAGS, type VibeTag } from '@semt/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { TasteScene } from '@/components/artwork/taste-scene';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { useVocabulary } from '@/i18n/use-locale';

interface TasteTilesProps {
  selectedTags: VibeTag[];
  onToggle: (tag: VibeTag) => void;
}

export function TasteTiles({ selectedTags, onToggle }: TasteTilesProps): ReactNode {
  const styles = useStyles();
  const vocabulary = useVocabulary();
  // Three equal columns, or two when large text would break a label's words.
  const flexBasis = useWindowDimensions().fontScale > 1.3 ? '45%' : '30%';

  return (
    <Row wrap align="stretch">
      {VIBE_TAGS.map((tag) => {
        const isSelected = selectedTags.includes(tag);
        return (
          <Touchable
            key={tag}
            role="checkbox"
            aria-label={vocabulary.tag[tag]}
            aria-checked={isSelected}
            style={[styles.tile, { flexBasis }, isSelected && styles.selectedTile]}
            onPress={() => onToggle(tag)}
          >
            <View style={styles.picture}>
              <TasteScene tag={tag} />
              {isSelected && (
                <View style={styles.checkMark}>
                  <Icon name="checkmark" size={16} color="onPrimary" />
                </View>
              )}
            </View>
            <Text variant="caption" color={isSelected ? 'onPrimary' : 'text'} align="center" style={styles.label}>
              {vocabulary.tag[tag]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const FRAME_WIDTH = 3;

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  tile: {
    flexGrow: 1,
    padding: FRAME_WIDTH,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selectedTile: { backgroundColor: colors.primary },
  picture: { height: 80, alignItems: 'flex-end', overflow: 'hidden', borderRadius: radius.card - FRAME_WIDTH },
  checkMark: {
    margin: spacing.xs,
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.onImage,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  label: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
}));
