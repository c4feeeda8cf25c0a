import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { SongRow } from '../../../src/components/songs/SongRow';
import { commonStrings } from '../../../src/strings/common';
import { buildSong } from '../../support/builders';
import { renderWithServices } from '../../support/render';

const song = buildSong({
  title: 'Hanuman Chalisa',
  nativeTitle: 'हनुमान चालीसा',
});
const getRow = () => screen.getByRole('button', { name: /^Hanuman Chalisa,/ });

test('shows the native title and the language', () => {
  renderWithServices(<SongRow song={song} />);

  expect(screen.getByText('हनुमान चालीसा · Hindi')).toBeOnTheScreen();
});

test('marks the current song as selected', async () => {
  const { playback } = renderWithServices(<SongRow song={song} />);

  await act(async () => playback.playSongs([song]));

  expect(getRow()).toBeSelected();
});

test('ignores a press on a withdrawn song', () => {
  const onPress = jest.fn();
  renderWithServices(
    <SongRow song={{ ...song, status: 'withdrawn' }} onPress={onPress} />,
  );

  fireEvent.press(screen.getByText('No longer available'));

  expect(onPress).not.toHaveBeenCalled();
});

test('opens the song actions on a long press', async () => {
  renderWithServices(<SongRow song={song} />);

  fireEvent(getRow(), 'longPress');

  expect(
    await screen.findByRole('button', { name: 'Add to queue' }),
  ).toBeOnTheScreen();
});

test('does not render again on a progress tick', async () => {
  const onRender = jest.fn();
  const { playback, platform } = renderWithServices(
    <Profiler id="row" onRender={onRender}>
      <SongRow song={song} />
    </Profiler>,
  );
  await act(async () => playback.playSongs([song]));
  onRender.mockClear();

  await act(async () => platform.audioPlayer.advanceTo(30));

  expect(playback.progressStore.getState().positionSec).toBe(30);
  expect(onRender).not.toHaveBeenCalled();
});

test('offers the song actions to screen readers when it has no menu button', async () => {
  renderWithServices(<SongRow song={song} trailing={null} />);

  // VoiceOver reads an action's name, not its label.
  fireEvent(getRow(), 'accessibilityAction', {
    nativeEvent: { actionName: commonStrings.songActions(song.title) },
  });

  expect(
    await screen.findByRole('button', { name: 'Add to queue' }),
  ).toBeOnTheScreen();
});

test('opens the song actions from a withdrawn row that has no menu button', async () => {
  renderWithServices(
    <SongRow song={{ ...song, status: 'withdrawn' }} trailing={null} />,
  );

  fireEvent.press(getRow());

  expect(
    await screen.findByRole('heading', { name: song.title }),
  ).toBeOnTheScreen();
});
