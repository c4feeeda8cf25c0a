import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { respondWithError } from '../../dev/fakeApi/responses';
import { buildSong } from '../support/builders';
import {
  createTestServices,
  TEST_API_BASE_URL,
} from '../support/createTestServices';
import { pressButton, renderPlayerScreen } from '../support/player';

const TRAILER = {
  id: randomUUID(),
  title: 'Trailer',
  thumbnailUrl: null,
  embedUrl: '/videos/trailer',
};

function renderVideos({
  videos = [TRAILER],
  services = createTestServices(),
} = {}) {
  const song = buildSong();
  services.fakeApi.state.videosBySongId.set(song.id, videos);
  return renderPlayerScreen('RelatedVideos', [song], {
    params: { song },
    services,
  });
}

test('the music keeps playing while the list is open', async () => {
  const { platform } = await renderVideos();

  await screen.findByRole('button', { name: 'Play video: Trailer' });

  expect(platform.audioPlayer.state.isPlaying).toBe(true);
});

test('a video is embedded only after the audio player has paused', async () => {
  const { platform } = await renderVideos();
  let completePause;
  platform.audioPlayer.pause = () =>
    new Promise(resolve => {
      completePause = resolve;
    });
  await pressButton('Play video: Trailer');
  expect(screen.queryByTestId('video-view')).toBeNull();

  await act(async () => completePause());

  expect(screen.getByTestId('video-view')).toHaveProp(
    'embedUrl',
    `${TEST_API_BASE_URL}/videos/trailer`,
  );
});

test('resuming the music closes the video', async () => {
  const { playback } = await renderVideos();
  await pressButton('Play video: Trailer');

  await act(() => playback.play());

  expect(screen.queryByTestId('video-view')).toBeNull();
});

test('a video that fails can be retried', async () => {
  await renderVideos();
  await pressButton('Play video: Trailer');
  fireEvent(screen.getByTestId('video-view'), 'error');
  await screen.findByText("Couldn't play this video");

  await pressButton('Try again');

  expect(screen.getByTestId('video-view')).toBeVisible();
});

test('a video selected offline shows "No connection"', async () => {
  const { platform } = await renderVideos();
  await screen.findByRole('button', { name: 'Play video: Trailer' });
  await act(async () => platform.network.setState({ isOnline: false }));

  await pressButton('Play video: Trailer');

  expect(screen.getByRole('alert', { name: 'No connection' })).toBeVisible();
});

test('a song without videos shows the empty state', async () => {
  await renderVideos({ videos: [] });

  expect(await screen.findByText('No related videos found.')).toBeVisible();
});

test('a failed request shows the error state', async () => {
  const services = createTestServices();
  services.fakeApi.intercept('GET', '/songs/{id}/videos', () =>
    respondWithError(503, 'service_unavailable'),
  );

  await renderVideos({ services });

  expect(await screen.findByText("Couldn't load the videos")).toBeVisible();
});
