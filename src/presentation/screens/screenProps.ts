import type { StaticScreenProps } from '@react-navigation/native';

export type ScreenProps<RouteName extends keyof ReactNavigation.RootParamList> = StaticScreenProps<
  ReactNavigation.RootParamList[RouteName]
>;
