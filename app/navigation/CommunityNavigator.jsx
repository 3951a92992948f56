import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { View } from 'react-native';
import { SideRail, TabBar } from '../../components/shell/TabBar';
import { useIsWide } from '../../components/ui/useIsWide';
import { useCommunity } from '../../context/CommunityContext';
import { RoleNeeded } from '../screens/NotFound';
import { Home } from '../tabs/Home';
import { laterScreen } from './laterScreen';
import { communityScreens } from './screens';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const TABS = [
  ['Home', Home],
  ...['Chat', 'Contact', 'Files', 'More'].map((name) => [name, laterScreen(name)]),
];

function Tabs() {
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !isWide && <TabBar {...props} />}
    >
      {TABS.map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

/** On a wide screen the rail stays beside pushed screens too. */
function RailLayout({ state, navigation, children }) {
  const isWide = useIsWide();
  return (
    <View className="flex-1 flex-row">
      {isWide && (
        <SideRail
          activeName={getFocusedRouteNameFromRoute(state.routes[0]) ?? 'Home'}
          openRoomId={state.routes.at(-1).params?.roomId}
          onOpen={(screen) => navigation.popTo('Tabs', { screen })}
        />
      )}
      <View className="flex-1">{children}</View>
    </View>
  );
}

export function CommunityNavigator() {
  const { can } = useCommunity();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} layout={(props) => <RailLayout {...props} />}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {communityScreens.map(({ name, component, needs }) => (
        <Stack.Screen key={name} name={name} component={needs && !can[needs] ? RoleNeeded : component} />
      ))}
    </Stack.Navigator>
  );
}
