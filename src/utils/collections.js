/** Albums name their image `artworkUrl` and movies `posterUrl`. */
export function getCollectionArtworkUrl(collection) {
  return collection.artworkUrl ?? collection.posterUrl ?? null;
}

/** Whether `songs[index]` starts a disc of a multi-disc album. `songs` is in album order. */
export function isFirstTrackOfDisc(songs, index) {
  const { discNumber } = songs[index];
  const hasSeveralDiscs = songs[0].discNumber !== songs.at(-1).discNumber;
  return (
    hasSeveralDiscs &&
    discNumber !== null &&
    discNumber !== songs[index - 1]?.discNumber
  );
}
