import { makeStyles } from '@rneui/themed';
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from 'expo-router/js-tabs';
import { use, useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon, Text, Touchable } from '@/components/ui';

import { BAR_HEIGHT, TabBarSurface } from './tab-bar-surface';

const BAR_PADDING = 4;
const BAR_MARGIN = 8;
const MAX_TAB_WIDTH = 96;
const ICON_SIZE = 22;
const INDICATOR_SPRING = { duration: 350, dampingRatio: 0.8 };

type TabIconName = 'home' | 'compass' | 'sparkles' | 'gift' | 'person';

export function createTabOptions(title: string, icon: TabIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={size} color={focused ? 'onPrimary' : 'textMuted'} />
    ),
  };
}

export function FloatingTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const availableWidth = useWindowDimensions().width - 2 * (BAR_MARGIN + BAR_PADDING);
  const tabWidth = Math.min(availableWidth / state.routes.length, MAX_TAB_WIDTH);
  const bottom = Math.max(insets.bottom, BAR_MARGIN);

  const reportHeight = use(BottomTabBarHeightCallbackContext);
  useEffect(() => reportHeight?.(bottom + BAR_HEIGHT), [reportHeight, bottom]);

  const indicatorOffset = state.index * tabWidth;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(indicatorOffset, INDICATOR_SPRING) }],
  }));

  function selectTab({ key, name }: { key: string; name: string }): void {
    // A list listens for this event to scroll to its top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" testID="tab-bar" style={[styles.bar, { bottom }]}>
      <TabBarSurface />
      <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]} />
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            // The bar cannot grow with the text size; on iOS a long press shows the title enlarged.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            style={[styles.tab, { width: tabWidth }]}
            onPress={() => selectTab(route)}
          >
            {tabBarIcon?.({ focused: isSelected, size: ICON_SIZE, color: '' })}
            <Text
              variant="micro"
              color={isSelected ? 'onPrimary' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, shadow }) => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    height: BAR_HEIGHT,
    padding: BAR_PADDING,
    borderRadius: radius.full,
    boxShadow: shadow,
  },
  indicator: {
    position: 'absolute',
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    left: BAR_PADDING,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  tab: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
}));
