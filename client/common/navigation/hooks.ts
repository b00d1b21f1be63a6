import { CommonActions, useNavigation, useRoute, type Route, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useLayout } from '@/common/theme';
import type { ScreenName, ScreenParams } from './feature';

type ParamList = { [Name in ScreenName]: ScreenParams[Name] };

/** `navigate` reaches any screen from any other. */
export function useAppNavigation<Name extends ScreenName = ScreenName>() {
  return useNavigation<NativeStackNavigationProp<ParamList, Name>>();
}

export function useParams<Name extends ScreenName>(): ScreenParams[Name] {
  return useRoute<RouteProp<ParamList, Name>>().params as ScreenParams[Name];
}

/** Changes this screen's params as a step that Back undoes. For typing or a key that repeats, use `setParams`. */
export function useShow<Name extends ScreenName>() {
  const navigation = useNavigation();
  const { name } = useRoute();
  return (change: Partial<NonNullable<ScreenParams[Name]>>) =>
    navigation.dispatch(CommonActions.navigate(name, change, { merge: true }));
}

/** The record that a list has open: beside it in `selected`, or on a phone in the screen `recordScreen`. */
export function useOpenRecord(recordScreen: ScreenName) {
  const navigation = useNavigation();
  const { name, params } = useRoute<Route<string, { selected?: string } | undefined>>();
  const { wide } = useLayout();
  const select = (selected?: string) => navigation.dispatch(CommonActions.setParams({ selected }));
  const open = (id: string) =>
    navigation.dispatch(
      wide
        ? CommonActions.navigate(name, { selected: id }, { merge: true })
        : CommonActions.navigate(recordScreen, { id }),
    );
  const close = () => select(undefined);
  return {
    selectedId: params?.selected,
    open,
    /** For j and k: only the first record that they open is a step for Back. */
    step: (id: string) => (params?.selected ? select(id) : open(id)),
    close,
    /** A window that has narrowed shows the open record in place of the list. */
    onBack: wide ? undefined : close,
  };
}
