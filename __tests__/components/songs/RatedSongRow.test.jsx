import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { RatedSongRow } from '../../../src/components/songs/RatedSongRow';
import { buildSong } from '../../support/builders';
import { renderWithServices } from '../../support/render';

const song = buildSong({ ratingSum: 60, ratingCount: 12, averageRating: 5 });

function renderAtFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  renderWithServices(<RatedSongRow song={song} />);
}

test('shows the average with one decimal and the count beside the title', () => {
  renderAtFontScale(1);

  expect(screen.getByText('5.0')).toBeOnTheScreen();
  expect(screen.getByText('12 ratings')).toBeOnTheScreen();
});

test('moves the rating under the title at a large text size', () => {
  renderAtFontScale(2);

  expect(screen.getByText('5.0 stars · 12 ratings')).toBeOnTheScreen();
});
