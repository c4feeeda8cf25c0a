import { randomUUID } from 'node:crypto';

let sequenceNumber = 0;

function buildCatalogueFields(titlePrefix) {
  sequenceNumber += 1;
  return {
    id: randomUUID(),
    title: `${titlePrefix} ${sequenceNumber}`,
    nativeTitle: null,
    language: 'hi',
    likeCount: 0,
    dislikeCount: 0,
  };
}

export const buildSong = overrides => ({
  ...buildCatalogueFields('Song'),
  singer: null,
  albumId: null,
  albumTitle: null,
  movieId: null,
  movieTitle: null,
  discNumber: null,
  trackNumber: null,
  durationSec: 240,
  artworkUrl: null,
  audioVersion: 1,
  hasLyrics: false,
  addedAt: '2026-01-01T00:00:00Z',
  ratingSum: 0,
  ratingCount: 0,
  averageRating: null,
  status: 'active',
  ...overrides,
});

/** Songs titled "Song 1" to "Song <count>". */
export const buildSongs = (count, overrides) =>
  Array.from({ length: count }, (_, index) =>
    buildSong({ title: `Song ${index + 1}`, ...overrides }),
  );

export const buildAlbum = overrides => ({
  ...buildCatalogueFields('Album'),
  year: 2020,
  artworkUrl: null,
  ...overrides,
});

export const buildMovie = overrides => ({
  ...buildCatalogueFields('Movie'),
  year: 1980,
  posterUrl: null,
  externalMovieId: null,
  ...overrides,
});

export const buildDeity = overrides => ({
  id: randomUUID(),
  name: 'Hanuman',
  nativeName: 'हनुमान',
  artworkUrl: null,
  ...overrides,
});
