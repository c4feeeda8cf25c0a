import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsSignedIn } from '../hooks/useSession';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const SIGNED_OUT_SCREENS = {
  SignIn: () => require('../screens/SignInScreen').SignInScreen,
  CreateAccount: () =>
    require('../screens/CreateAccountScreen').CreateAccountScreen,
  ForgotPassword: () =>
    require('../screens/ForgotPasswordScreen').ForgotPasswordScreen,
};

const CARD_SCREENS = {
  Tabs: () => TabNavigator,
  Settings: () => require('../screens/SettingsScreen').SettingsScreen,
};

const PLAYER_SCREENS = {
  NowPlaying: () => require('../screens/NowPlayingScreen').NowPlayingScreen,
};

const MODAL_SCREENS = {
  Queue: () => require('../screens/QueueScreen').QueueScreen,
  QueueAddSongs: () =>
    require('../screens/QueueAddSongsScreen').QueueAddSongsScreen,
  Lyrics: () => require('../screens/LyricsScreen').LyricsScreen,
  RelatedVideos: () =>
    require('../screens/RelatedVideosScreen').RelatedVideosScreen,
  SongLink: () => require('../screens/SongLinkScreen').SongLinkScreen,
};

// iOS presents an ordinary modal above the whole React root, where it would cover sheets and
// toasts. A contained modal stays inside the navigator's view.
const MODAL_OPTIONS = {
  presentation: 'containedModal',
  animation: 'slide_from_bottom',
};

// The tabs stay visible beneath the player while it is dragged down.
const PLAYER_OPTIONS = {
  presentation: 'containedTransparentModal',
  animation: 'slide_from_bottom',
  contentStyle: { backgroundColor: 'transparent' },
};

function renderScreens(screens, options) {
  return Object.entries(screens).map(([name, getComponent]) => (
    <Stack.Screen
      key={name}
      name={name}
      getComponent={getComponent}
      options={options}
    />
  ));
}

export function RootNavigator() {
  const isSignedIn = useIsSignedIn();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn
        ? [
            ...renderScreens(CARD_SCREENS),
            ...renderScreens(PLAYER_SCREENS, PLAYER_OPTIONS),
            ...renderScreens(MODAL_SCREENS, MODAL_OPTIONS),
          ]
        : renderScreens(SIGNED_OUT_SCREENS)}
    </Stack.Navigator>
  );
}
