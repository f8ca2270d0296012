import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NAVIGATION_RAIL_WIDTH } from '../core/layout/windowLayout';
import { useWindowLayout } from '../presentation/hooks/useWindowLayout';
import { ConsumedInset } from './ConsumedInset';
import { renderScreenLayout } from './renderScreenLayout';
import type { TabParamList } from './routes';
import { loadCalendarScreen, loadDayScreen, loadReadingsScreen } from './screenLoaders';
import { TabBar } from './TabBar';
import { ToolsNavigator } from './ToolsNavigator';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { hasRail } = useWindowLayout();
  const { left } = useSafeAreaInsets();
  // The rail overlays this padding. A change of `tabBarPosition` would reorder the navigator's children,
  // which detaches every screen, with its WebView, on a rotation or fold.
  const sceneStyle = { paddingLeft: hasRail ? left + NAVIGATION_RAIL_WIDTH : 0 };
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle }}
      screenLayout={(props) => (
        <ConsumedInset edge={hasRail ? 'left' : 'bottom'}>{renderScreenLayout(props)}</ConsumedInset>
      )}
    >
      <Tab.Screen name="Day" getComponent={loadDayScreen} />
      <Tab.Screen name="Calendar" getComponent={loadCalendarScreen} />
      <Tab.Screen name="Readings" getComponent={loadReadingsScreen} />
      <Tab.Screen name="Tools" component={ToolsNavigator} />
    </Tab.Navigator>
  );
}
