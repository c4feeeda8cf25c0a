import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createTestServices } from './createTestServices';
import { renderApp } from './render';

/** Renders the app with `songs` in the catalogue and playing, and opens the root screen `route`. */
export async function renderPlayerScreen(
  route,
  songs,
  { startIndex = 0, params, services = createTestServices() } = {},
) {
  services.fakeApi.state.songs.push(...songs);
  renderApp(services);
  await act(() =>
    services.playback.playSongs(songs, {
      startIndex,
      sourceTitle: 'Sankat Mochan',
    }),
  );
  await act(async () => navigationRef.navigate(route, params));
  return services;
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export const pressButton = name => pressControl('button', name);

export const runAccessibilityAction = (element, actionName) =>
  act(async () =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );

export const getQueueTitles = ({ playback }) =>
  playback.store.getState().entries.map(entry => entry.song.title);

export const getRouteNames = () =>
  navigationRef.getRootState().routes.map(route => route.name);
