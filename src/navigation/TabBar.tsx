import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'tamagui';

import { commonMessages } from '../core/i18n/messages/commonMessages';
import { NAVIGATION_RAIL_WIDTH } from '../core/layout/windowLayout';
import { SPACE } from '../core/theme/metrics';
import { AppText } from '../presentation/components/AppText';
import { Icon } from '../presentation/components/Icon';
import { Touchable } from '../presentation/components/Touchable';
import { useMessages } from '../presentation/hooks/useMessages';
import { useWindowLayout } from '../presentation/hooks/useWindowLayout';
import { RouteAccent } from '../presentation/theme/RouteAccent';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, string> = {
  Day: 'church',
  Calendar: 'calendar-alt',
  Readings: 'book-open',
  Tools: 'th-large',
};

/** The width that the longest label needs at 100% text, with a margin on each side. */
const LABEL_WIDTH = 86;

interface TabItemProps {
  name: keyof TabParamList;
  isSelected: boolean;
  isInRail: boolean;
  width: number;
  onPress: () => void;
}

function TabItem({ name, isSelected, isInRail, width, onPress }: TabItemProps) {
  const { tabs } = useMessages(commonMessages);
  const color = isSelected ? 'accent' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      label={tabs[name]}
      isSelected={isSelected}
      onPress={onPress}
      width={width}
      minHeight={60}
      alignItems="center"
      justifyContent="center"
      gap={isInRail ? '$xs' : 0}
    >
      <View
        width={56}
        height={32}
        borderRadius="$pill"
        alignItems="center"
        justifyContent="center"
        backgroundColor={isInRail && isSelected ? '$accentTint' : '$cardBackground'}
      >
        <Icon name={TAB_ICONS[name]} size={20} color={color} />
      </View>
      <AppText
        variant="tab"
        color={`$${color}`}
        maxScale={Math.min(1.3, width / LABEL_WIDTH)}
        letterSpacing={-0.15}
        numberOfLines={1}
      >
        {tabs[name]}
      </AppText>
    </Touchable>
  );
}

/** Bottom tabs in a narrow window, a rail in a wide one. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { hasRail, width } = useWindowLayout();
  const railStyle = {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRightWidth: 1,
    paddingTop: insets.top + SPACE.gutter,
    gap: SPACE.sm,
  } as const;
  const barStyle = { borderTopWidth: 1, flexDirection: 'row' } as const;

  function pressTab(route: (typeof state.routes)[number]) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <RouteAccent routeName={state.routeNames[state.index] ?? 'Day'}>
      <View
        role="tablist"
        backgroundColor="$cardBackground"
        borderColor="$border"
        paddingLeft={insets.left}
        paddingBottom={insets.bottom}
        {...(hasRail ? railStyle : barStyle)}
      >
        {state.routes.map((route, index) => (
          <TabItem
            key={route.key}
            name={route.name as keyof TabParamList}
            isSelected={index === state.index}
            isInRail={hasRail}
            width={hasRail ? NAVIGATION_RAIL_WIDTH - 1 : width / state.routes.length}
            onPress={() => pressTab(route)}
          />
        ))}
      </View>
    </RouteAccent>
  );
}
