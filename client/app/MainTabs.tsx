import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useRegistry } from '@/common/navigation';
import { withoutHistory } from './routers';
import { screenLayout } from './ScreenHost';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** Holds the main screens at every width, so that crossing the breakpoint changes only the menu round them. */
export function MainTabs() {
  const screens = useRegistry().screens.filter(({ main }) => main);
  return (
    <Tabs.Navigator
      backBehavior="none"
      UNSTABLE_router={withoutHistory}
      tabBar={tabBar}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      {screens.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
