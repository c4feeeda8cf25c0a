import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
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
const buildModalOptions = isMotionReduced => ({
  presentation: 'containedModal',
  animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
});

// The player slides by itself, over tabs that stay visible. The fade covers leaving it by the back button.
const PLAYER_OPTIONS = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  animationDuration: 150,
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
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn
        ? [
            ...renderScreens(CARD_SCREENS),
            ...renderScreens(PLAYER_SCREENS, PLAYER_OPTIONS),
            ...renderScreens(MODAL_SCREENS, buildModalOptions(isMotionReduced)),
          ]
        : renderScreens(SIGNED_OUT_SCREENS)}
    </Stack.Navigator>
  );
}
