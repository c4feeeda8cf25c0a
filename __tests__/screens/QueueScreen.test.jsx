import { act, screen } from '@testing-library/react-native';
import { buildSongs } from '../support/builders';
import {
  getQueueTitles,
  pressButton,
  renderPlayerScreen,
  runAccessibilityAction,
} from '../support/player';

const renderQueue = (songCount, startIndex) =>
  renderPlayerScreen('Queue', buildSongs(songCount), { startIndex });
const getRow = title =>
  screen.getByRole('button', { name: new RegExp(`^${title},`) });
const getRowLabels = () =>
  screen
    .getAllByRole('button', { name: /^Song \d+,/ })
    .map(row => row.props['aria-label'] ?? row.props.accessibilityLabel);
const getActionLabels = title =>
  getRow(title).props.accessibilityActions.map(action => action.label);

test('lists the songs in order and marks the current one', async () => {
  await renderQueue(3, 1);

  expect(getRowLabels()).toEqual([
    'Song 1, Hindi',
    'Song 2, Playing',
    'Song 3, Hindi',
  ]);
  expect(screen.getByText('3 songs · 12 min')).toBeVisible();
});

test('pressing a row plays it and keeps the queue', async () => {
  const services = await renderQueue(3);

  await pressButton('Song 3, Hindi');

  expect(getRowLabels()).toEqual([
    'Song 1, Hindi',
    'Song 2, Hindi',
    'Song 3, Playing',
  ]);
  expect(services.platform.audioPlayer.state.isPlaying).toBe(true);
});

test.each([
  ['Move up', 'Song 4', [1, 2, 4, 3]],
  ['Move down', 'Song 1', [2, 1, 3, 4]],
  ['Play next', 'Song 4', [1, 2, 4, 3]],
  ['Play next', 'Song 1', [2, 1, 3, 4]],
  ['Remove from queue', 'Song 3', [1, 2, 4]],
])(
  'the screen-reader action "%s" on %s gives %j',
  async (action, title, expected) => {
    const services = await renderQueue(4, 1);

    await runAccessibilityAction(getRow(title), action);

    expect(getQueueTitles(services)).toEqual(
      expected.map(number => `Song ${number}`),
    );
  },
);

test('the first and last rows offer no move past the ends', async () => {
  await renderQueue(3);

  expect(getActionLabels('Song 1')).not.toContain('Move up');
  expect(getActionLabels('Song 3')).not.toContain('Move down');
});

test("Play next in a row's menu moves the entry without copying it", async () => {
  const services = await renderQueue(3);
  await pressButton('More options for Song 3');

  await pressButton('Play next');

  expect(getQueueTitles(services)).toEqual(['Song 1', 'Song 3', 'Song 2']);
});

test('Undo restores a removed song at its index', async () => {
  const services = await renderQueue(3);
  await runAccessibilityAction(getRow('Song 2'), 'Remove from queue');

  await pressButton('Undo');

  expect(getQueueTitles(services)).toEqual(['Song 1', 'Song 2', 'Song 3']);
});

test('removing the last song shows the empty state with both sources', async () => {
  await renderQueue(1);

  await runAccessibilityAction(getRow('Song 1'), 'Remove from queue');

  expect(screen.getByText('Your queue is empty')).toBeVisible();
  expect(screen.getAllByRole('button', { name: /^Add from/ })).toHaveLength(2);
});

describe('a long queue', () => {
  test('500 entries mount only the rows near the viewport', async () => {
    await renderQueue(500);

    expect(getRowLabels().length).toBeLessThanOrEqual(30);
    expect(screen.getByText('500 songs · 33 h 20 min')).toBeVisible();
  });

  test('opens one row above the current song', async () => {
    await renderQueue(500, 300);

    expect(getRowLabels().slice(0, 2)).toEqual([
      'Song 300, Hindi',
      'Song 301, Playing',
    ]);
  });

  test('shows the collapsed songs on request', async () => {
    await renderQueue(8, 6);

    await pressButton('Show 5 earlier songs');

    expect(getRow('Song 1')).toBeVisible();
  });

  test('a move accounts for the collapsed songs', async () => {
    const services = await renderQueue(8, 5);

    await runAccessibilityAction(getRow('Song 8'), 'Move up');

    expect(getQueueTitles(services).slice(5)).toEqual([
      'Song 6',
      'Song 8',
      'Song 7',
    ]);
  });

  test('expands when a collapsed song becomes current', async () => {
    const { playback } = await renderQueue(8, 6);

    await act(() =>
      playback.playEntry(playback.store.getState().entries[0].id),
    );

    expect(getRowLabels()[0]).toBe('Song 1, Playing');
  });
});
