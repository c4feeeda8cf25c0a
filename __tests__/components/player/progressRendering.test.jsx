import { act, screen, waitFor } from '@testing-library/react-native';
import { ProgressRing } from '../../../src/components/player/ProgressRing';
import { SeekBar } from '../../../src/components/player/SeekBar';
import { buildSongs } from '../../support/builders';
import { renderPlayerScreen } from '../../support/player';

/** A component that renders gives its children new props objects, so their identity reveals a render. */
function captureProps() {
  const instances = screen.UNSAFE_root.findAll(() => true);
  return new Map(instances.map(instance => [instance, instance.props]));
}

function findProgressAncestor(instance) {
  if (instance === null) {
    return 'elsewhere';
  }
  return [SeekBar, ProgressRing].includes(instance.type)
    ? instance.type.name
    : findProgressAncestor(instance.parent);
}

/** Returns where a progress event renders: "SeekBar", "ProgressRing" or "elsewhere". */
async function findProgressRenders(route, arrange = () => {}) {
  const { platform, queryClient } = await renderPlayerScreen(
    route,
    buildSongs(5),
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await act(async () => platform.audioPlayer.advanceTo(10));
  await act(async () => arrange(platform));
  const previousProps = captureProps();

  act(() => platform.audioPlayer.advanceTo(11));

  const renderedInstances = [...captureProps()]
    .filter(([instance, props]) => previousProps.get(instance) !== props)
    .map(([instance]) => instance);
  return [...new Set(renderedInstances.map(findProgressAncestor))];
}

test.each([
  ['Tabs', ['ProgressRing']],
  ['NowPlaying', ['SeekBar']],
  ['Queue', []],
])('on %s a progress event renders only %j', async (route, expected) => {
  expect(await findProgressRenders(route)).toEqual(expected);
});

test('a progress event renders nothing while the app is inactive', async () => {
  const renders = await findProgressRenders('NowPlaying', platform =>
    platform.appState.setActive(false),
  );

  expect(renders).toEqual([]);
});
