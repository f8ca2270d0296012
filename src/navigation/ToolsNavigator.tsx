import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { renderScreenLayout } from './renderScreenLayout';
import type { ToolsStackParamList } from './routes';
import * as screens from './screenLoaders';

const Stack = createNativeStackNavigator<ToolsStackParamList>();

export function ToolsNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      <Stack.Screen name="Appearance" getComponent={screens.loadAppearanceScreen} />
    </Stack.Navigator>
  );
}
