import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSetting } from '../presentation/hooks/useSetting';
import { useWindowLayout } from '../presentation/hooks/useWindowLayout';
import { renderScreenLayout } from './renderScreenLayout';
import type { ToolsStackParamList } from './routes';
import * as screens from './screenLoaders';
import { ToolsHomeScreen, ToolsPanes } from './ToolsPanes';

const Stack = createNativeStackNavigator<ToolsStackParamList>();

export function ToolsNavigator() {
  const { hasDetailPane } = useWindowLayout();
  const edition = useSetting('edition');
  return (
    <Stack.Navigator
      layout={(props) => <ToolsPanes {...props} />}
      screenOptions={{ headerShown: false, animation: hasDetailPane ? 'none' : 'default' }}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen name="ToolsHome" component={ToolsHomeScreen} />
      <Stack.Screen name="Region" getComponent={screens.loadRegionScreen} />
      <Stack.Screen name="MyChurch" getComponent={screens.loadMyChurchScreen} />
      <Stack.Screen name="Downloads" getComponent={screens.loadDownloadsScreen} />
      <Stack.Screen name="About" getComponent={screens.loadAboutScreen} />
      <Stack.Screen name="Appearance" getComponent={screens.loadAppearanceScreen} />
      {edition === 'ru' && (
        <>
          <Stack.Screen name="Saints" getComponent={screens.loadSaintsScreen} />
          <Stack.Screen name="Paschalion" getComponent={screens.loadPaschalionScreen} />
          <Stack.Screen name="NameDays" getComponent={screens.loadNameDaysScreen} />
          <Stack.Screen name="MySaints" getComponent={screens.loadMySaintsScreen} />
          <Stack.Screen name="BaptismalName" getComponent={screens.loadBaptismalNameScreen} />
          <Stack.Screen name="SaintDetail" getComponent={screens.loadSaintDetailScreen} />
          <Stack.Screen name="MySaintForm" getComponent={screens.loadMySaintFormScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
