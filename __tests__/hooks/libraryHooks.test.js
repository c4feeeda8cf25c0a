import { act, waitFor } from '@testing-library/react-native';
import { respondWithError } from '../../dev/fakeApi/responses';
import { useFavourite } from '../../src/hooks/useFavourite';
import { useFavourites } from '../../src/hooks/useFavourites';
import { usePendingChangeCount } from '../../src/hooks/usePendingChangeCount';
import { usePlaylist } from '../../src/hooks/usePlaylist';
import { usePlaylists } from '../../src/hooks/usePlaylists';
import { useReaction } from '../../src/hooks/useReaction';
import { useSongRating } from '../../src/hooks/useSongRating';
import {
  createLibraryServer,
  getIds,
  holdResponses,
  setOnline,
  startDevice,
  waitForSync,
} from '../support/libraryFixtures';
import { renderHookWithServices } from '../support/render';

let fakeApi, songs, playlist, device;

beforeEach(async () => {
  ({ fakeApi, songs, playlist } = createLibraryServer());
  device = await startDevice({ fakeApi });
});

const renderLibraryHook = hook => renderHookWithServices(hook, device);

/** Sets counters on the server and returns the song as a catalogue page would. */
const setCounters = counters => ({
  ...Object.assign(fakeApi.state.songs[0], counters),
});

test('Acceptance check 8: Rating', async () => {
  const song = setCounters({ ratingSum: 5, ratingCount: 1 });
  const { result } = renderLibraryHook(() => useSongRating(song));
  act(() => result.current.setStars(4));
  await waitForSync(device);

  act(() => result.current.setStars(2));

  const expected = { stars: 2, ratingCount: 2, averageRating: 3.5 };
  expect(result.current).toMatchObject(expected);
  await waitForSync(device);
  expect(result.current).toMatchObject(expected);
});

test('an average of 4.25 shows as 4.3', () => {
  const song = setCounters({ ratingSum: 17, ratingCount: 4 });

  const { result } = renderLibraryHook(() => useSongRating(song));

  expect(result.current.averageRating).toBe(4.3);
});

test('a pending rating counts once when the song already includes it', async () => {
  holdResponses(fakeApi, 'PUT', '/me/ratings/{songId}');
  device.library.rateSong(songs[0], 4);
  await waitFor(() => expect(fakeApi.state.songs[0].ratingCount).toBe(1));

  const { result } = renderLibraryHook(() =>
    useSongRating(fakeApi.state.songs[0]),
  );

  expect(result.current).toMatchObject({ ratingCount: 1, averageRating: 4 });
});

test('dislike replaces like', () => {
  setOnline(device, false);
  const song = setCounters({ likeCount: 7, dislikeCount: 2 });
  const { result } = renderLibraryHook(() => useReaction('song', song));
  act(() => result.current.toggleReaction('like'));

  act(() => result.current.toggleReaction('dislike'));

  expect(result.current).toMatchObject({
    value: 'dislike',
    likeCount: 7,
    dislikeCount: 3,
  });
});

test('a cleared like stays subtracted from a song that still includes it', async () => {
  device.library.toggleReaction('song', songs[0], 'like');
  await waitForSync(device);
  const likedSong = { ...fakeApi.state.songs[0] };
  const { result } = renderLibraryHook(() => useReaction('song', likedSong));

  act(() => result.current.toggleReaction('like'));
  await waitForSync(device);

  expect(likedSong.likeCount).toBe(1);
  expect(result.current).toMatchObject({ value: null, likeCount: 0 });
});

test('a row does not render when another song becomes a favourite', async () => {
  const useRowFavourite = jest.fn(useFavourite);
  renderLibraryHook(() => useRowFavourite(songs[0]));
  useRowFavourite.mockClear();

  act(() => device.library.toggleFavourite(songs[1]));
  await waitForSync(device);

  expect(useRowFavourite).not.toHaveBeenCalled();
});

test('offline changes show at once and are counted', () => {
  setOnline(device, false);
  const { result } = renderLibraryHook(() => ({
    favourite: useFavourite(songs[0]),
    favourites: useFavourites().data,
    pendingChangeCount: usePendingChangeCount(),
  }));

  act(() => result.current.favourite.toggleFavourite());

  expect(result.current).toMatchObject({
    favourite: { isFavourite: true },
    favourites: [songs[0]],
    pendingChangeCount: 1,
  });
});

test('a playlist never renders its old order after a move', async () => {
  const renderedOrders = [];
  const { result } = renderLibraryHook(() => {
    const { data } = usePlaylist(playlist.id);
    renderedOrders.push(data && getIds(data.songs).join());
    return data;
  });
  await waitFor(() => expect(result.current).toBeDefined());
  renderedOrders.length = 0;

  act(() => device.library.movePlaylistSong(playlist.id, songs[2].id, 0));
  await waitForSync(device);

  expect(new Set(renderedOrders)).toEqual(new Set([playlist.songIds.join()]));
});

test('a playlist created offline opens without a request', () => {
  setOnline(device, false);
  const { playlistId } = device.library.createPlaylist('Kirtan');

  const { result } = renderLibraryHook(() => usePlaylist(playlistId));

  expect(result.current).toMatchObject({
    data: { name: 'Kirtan', songs: [] },
    isFetching: false,
  });
});

test('a deleted playlist is null', async () => {
  const { result } = renderLibraryHook(() => usePlaylist(playlist.id));

  act(() => device.library.deletePlaylist(playlist.id));
  await waitForSync(device);

  expect(result.current).toMatchObject({ data: null, isPending: false });
});

test('a failed refetch keeps the playlists', async () => {
  const { result } = renderLibraryHook(usePlaylists);
  fakeApi.intercept('GET', '/me/playlists', () => respondWithError(500, 'x'));

  await act(() => result.current.refetch());

  expect(result.current).toMatchObject({
    data: [{ name: 'Aarti' }],
    isError: false,
  });
});
