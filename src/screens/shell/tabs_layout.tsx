import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/shell/tab_bar';
import { useLayout } from '@/hooks/use_layout';

export function TabsLayout(): ReactElement {
  const { isTablet } = useLayout();
  return <Tabs screenOptions={{ headerShown: false }} tabBar={() => (isTablet ? null : <TabBar />)} />;
}
