import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NavigationAction, NavigationState } from '@react-navigation/native';
import { createElement, useState } from 'react';
import type { ReactNode } from 'react';
import { View, XStack } from 'tamagui';

import { FirstBackIndexContext } from '../presentation/components/Screen';
import { useSetting } from '../presentation/hooks/useSetting';
import { useWindowLayout } from '../presentation/hooks/useWindowLayout';
import { ToolList } from '../presentation/screens/tools/ToolList';
import { ConsumedInset } from './ConsumedInset';
import { loadAppearanceScreen, loadPaschalionScreen } from './screenLoaders';

const MAX_LIST_PANE_WIDTH = 390;

/** What the detail pane shows in each edition until a tool is selected. */
const DEFAULT_DETAILS = {
  ru: { name: 'Paschalion', loadScreen: loadPaschalionScreen },
  ro: { name: 'Appearance', loadScreen: loadAppearanceScreen },
};

/** The root of the Tools stack: the list in a narrow window, the default detail beside the list in a wide one. */
export function ToolsHomeScreen() {
  const navigation = useNavigation();
  const { hasDetailPane } = useWindowLayout();
  const defaultDetail = DEFAULT_DETAILS[useSetting('edition')];
  // Once shown, the detail stays mounted, so that a rotation does not discard its input.
  const [isDetailMounted, setIsDetailMounted] = useState(hasDetailPane);
  if (hasDetailPane && !isDetailMounted) setIsDetailMounted(true);
  return (
    <>
      {isDetailMounted && (
        <View flex={1} display={hasDetailPane ? 'flex' : 'none'}>
          {createElement(defaultDetail.loadScreen())}
        </View>
      )}
      {!hasDetailPane && (
        <ToolList selectedTool={null} onOpen={(toolName) => navigation.navigate(toolName)} />
      )}
    </>
  );
}

interface ToolsPanesProps {
  state: NavigationState;
  navigation: { dispatch: (action: NavigationAction) => void };
  children: ReactNode;
}

/** The layout of the Tools stack. The stack stays mounted when the list pane appears or disappears. */
export function ToolsPanes({ state, navigation, children }: ToolsPanesProps) {
  const { hasDetailPane } = useWindowLayout();
  const defaultDetail = DEFAULT_DETAILS[useSetting('edition')];

  function replaceDetail(name: string) {
    navigation.dispatch(CommonActions.reset({ index: 1, routes: [{ name: 'ToolsHome' }, { name }] }));
  }

  return (
    <XStack flex={1}>
      {hasDetailPane && (
        <View width="47%" maxWidth={MAX_LIST_PANE_WIDTH} borderRightWidth={1} borderColor="$border">
          <ConsumedInset edge="right">
            <ToolList selectedTool={state.routes[1]?.name ?? defaultDetail.name} onOpen={replaceDetail} />
          </ConsumedInset>
        </View>
      )}
      <View flex={1}>
        <FirstBackIndexContext value={hasDetailPane ? 2 : 1}>{children}</FirstBackIndexContext>
      </View>
    </XStack>
  );
}
