import { makeStyles, useTheme } from '@rneui/themed';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

interface CarouselProps<Item> {
  items: Item[];
  /** At the default text size; items widen with larger text. */
  itemWidth: number;
  renderItem: (item: Item) => ReactElement;
}

/** A snapping horizontal list inside padded content. It runs to the screen's edges. */
export function Carousel<Item extends { id: string }>({
  items,
  itemWidth,
  renderItem,
}: CarouselProps<Item>): ReactNode {
  const styles = useStyles();
  const { spacing } = useTheme().theme;
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = Math.min(itemWidth * Math.max(fontScale, 1), windowWidth - spacing.xxl);

  return (
    <FlatList
      horizontal
      data={items}
      renderItem={({ item }) => <View style={{ width }}>{renderItem(item)}</View>}
      initialNumToRender={3}
      windowSize={3}
      snapToInterval={width + spacing.md}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  list: { flexGrow: 0, marginHorizontal: -spacing.md },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.md },
}));
