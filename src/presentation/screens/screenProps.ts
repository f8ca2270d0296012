import type { RouteProp } from '@react-navigation/native';

type ParamList = ReactNavigation.RootParamList;

export interface ScreenProps<RouteName extends keyof ParamList> {
  route: RouteProp<Pick<ParamList, RouteName>, RouteName>;
}
