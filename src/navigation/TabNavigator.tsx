import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useWindowLayout } from '../presentation/hooks/useWindowLayout';
import { ConsumedInset } from './ConsumedInset';
import { renderScreenLayout } from './renderScreenLayout';
import type { TabParamList } from './routes';
import { loadCalendarScreen, loadDayScreen, loadReadingsScreen } from './screenLoaders';
import { TabBar } from './TabBar';
import { ToolsNavigator } from './ToolsNavigator';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const tabBarPosition = useWindowLayout().hasRail ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
      screenLayout={(props) => (
        <ConsumedInset edge={tabBarPosition}>{renderScreenLayout(props)}</ConsumedInset>
      )}
    >
      <Tab.Screen name="Day" getComponent={loadDayScreen} />
      <Tab.Screen name="Calendar" getComponent={loadCalendarScreen} />
      <Tab.Screen name="Readings" getComponent={loadReadingsScreen} />
      <Tab.Screen name="Tools" component={ToolsNavigator} />
    </Tab.Navigator>
  );
}
