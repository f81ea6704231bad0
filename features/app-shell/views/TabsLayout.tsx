import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { Dock, type DockTab } from '../components/Dock';

const TABS: DockTab[] = [
  { route: 'index', label: 'Library', icon: 'book-open' },
  { route: 'review', label: 'Review', icon: 'repeat' },
  { route: 'dictionary', label: 'Dictionary', icon: 'search' },
  { route: 'appendix', label: 'Appendix', icon: 'grid' },
];

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <Dock tabs={TABS} current={state.routes[state.index].name} onChoose={navigation.navigate} />
      )}
    />
  );
}
