import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Reading } from '../core/day/dayEntry';

export type ToolsStackParamList = {
  ToolsHome: undefined;
  Saints: undefined;
  NameDays: undefined;
  MySaints: undefined;
  BaptismalName: undefined;
  Paschalion: undefined;
  Region: undefined;
  Appearance: undefined;
  MyChurch: undefined;
  Downloads: undefined;
  About: undefined;
};

export type TabParamList = {
  Day: undefined;
  Calendar: undefined;
  /** With a reading it opens that reading's group. */
  Readings: { reading: Reading } | undefined;
  Tools: NavigatorScreenParams<ToolsStackParamList> | undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without a reading it shows the displayed day's instructions. */
  Lectern: { reading: Reading } | undefined;
  Bedside: undefined;
};

// Screens get these types through `useNavigation` and `ScreenProps`, without importing this layer.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends AllParamLists {}
  }
}

type AllParamLists = RootStackParamList & TabParamList & ToolsStackParamList;
