import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Reading } from '../core/day/dayEntry';

/** Screens of both stacks: Day opens them over the tabs, and Tools inside its own stack. */
type SaintParamList = {
  SaintDetail: { personId: string };
  /** With `entryId` it edits that entry; otherwise it adds one, for `saintId` when that is given. */
  MySaintForm: { entryId?: string; saintId?: string };
};

export type ToolsStackParamList = SaintParamList & {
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

export type RootStackParamList = SaintParamList & {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without a reading it shows the displayed day's instructions. */
  Lectern: { reading: Reading } | undefined;
  Bedside: undefined;
  SaintGroup: { title: string; personIds: string[] };
};

// Screens get these types through `useNavigation` and `ScreenProps`, without importing this layer.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends AllParamLists {}
  }
}

type AllParamLists = RootStackParamList & TabParamList & ToolsStackParamList;
