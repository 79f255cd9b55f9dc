import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedTabsProps<Key> {
  tabs: readonly { key: Key; label: string }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

export function SegmentedTabs<Key extends string>({ tabs, selectedKey, onSelect }: SegmentedTabsProps<Key>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.list}>
      {tabs.map(({ key, label }) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === selectedKey}
          style={[styles.tab, key === selectedKey && styles.selectedTab]}
          onPress={() => onSelect(key)}
        >
          <Text variant="bodyStrong" color={key === selectedKey ? 'text' : 'textMuted'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  selectedTab: { paddingBottom: 0, borderBottomWidth: 3, borderColor: colors.primaryDark },
}));
