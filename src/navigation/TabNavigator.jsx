import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { TabBar } from '../components/navigation/TabBar';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const TAB_ROOT_SCREENS = {
  Home: () => require('../screens/HomeScreen').HomeScreen,
  Search: () => require('../screens/SearchScreen').SearchScreen,
  Browse: () => require('../screens/BrowseScreen').BrowseScreen,
  Library: () => require('../screens/LibraryScreen').LibraryScreen,
};

const DETAIL_SCREENS = {
  Collection: () => require('../screens/CollectionScreen').CollectionScreen,
  TopRated: () => require('../screens/TopRatedScreen').TopRatedScreen,
  Singer: () => require('../screens/SingerScreen').SingerScreen,
  Deity: () => require('../screens/DeityScreen').DeityScreen,
  Playlist: () => require('../screens/PlaylistScreen').PlaylistScreen,
  Favourites: () => require('../screens/FavouritesScreen').FavouritesScreen,
};

const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = props => <TabBar {...props} />;

function TabStack({ rootName }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name={rootName} getComponent={TAB_ROOT_SCREENS[rootName]} />
      {Object.entries(DETAIL_SCREENS).map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      {Object.keys(TAB_ROOT_SCREENS).map(rootName => (
        <Tab.Screen key={rootName} name={`${rootName}Tab`}>
          {() => <TabStack rootName={rootName} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
