import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ScreenName, ScreenParams } from './feature';

type ParamList = { [Name in ScreenName]: ScreenParams[Name] };

/** `navigate` reaches any screen from any other. */
export function useAppNavigation<Name extends ScreenName = ScreenName>() {
  return useNavigation<NativeStackNavigationProp<ParamList, Name>>();
}

export function useParams<Name extends ScreenName>(): ScreenParams[Name] {
  return useRoute<RouteProp<ParamList, Name>>().params as ScreenParams[Name];
}
