import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createTabOptions, FloatingTabBar } from '@/components/navigation/floating-tab-bar';
import { renderScreenLayout } from '@/providers/session-boundary';

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen name="index" options={createTabOptions(t('common.tabs.home'), 'home')} />
      <Tabs.Screen name="explore" options={createTabOptions(t('common.tabs.explore'), 'compass')} />
      <Tabs.Screen name="assistant" options={createTabOptions(t('common.tabs.assistant'), 'sparkles')} />
      <Tabs.Screen name="rewards" options={createTabOptions(t('common.tabs.rewards'), 'gift')} />
      <Tabs.Screen name="profile" options={createTabOptions(t('common.tabs.profile'), 'person')} />
    </Tabs>
  );
}
