import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ArtworkImage } from '../../../src/components/ui/ArtworkImage';
import { renderWithServices } from '../../support/render';

const renderArtwork = () =>
  renderWithServices(
    <ArtworkImage url={`/artwork/${randomUUID()}`} size="card" />,
  );
const queryImage = () => screen.UNSAFE_queryByType(Image);
const setStatus = ({ playback }, status) =>
  act(async () => playback.store.setState({ status }));

test('an unfinished download stops while a song is buffering', async () => {
  const services = renderArtwork();

  await setStatus(services, 'loading');

  expect(queryImage()).toBeNull();
});

test('the download resumes once the song plays', async () => {
  const services = renderArtwork();
  await setStatus(services, 'loading');

  await setStatus(services, 'playing');

  expect(queryImage()).not.toBeNull();
});

test('loaded artwork stays while a song is buffering', async () => {
  const services = renderArtwork();
  queryImage().props.onLoad();

  await setStatus(services, 'loading');

  expect(queryImage()).not.toBeNull();
});
