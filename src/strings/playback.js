const describeSongs = songs =>
  songs.length === 1 ? `“${songs[0].title}”` : `${songs.length} songs`;

export const playbackStrings = {
  addedToQueue: songs => `Added ${describeSongs(songs)} to the queue`,
  addedNext: songs => `${describeSongs(songs)} will play next`,
  queueFull: limit => `The queue is full. It holds up to ${limit} songs.`,
  queuePartlyAdded: (addedCount, limit) =>
    `Added ${addedCount}. The queue holds up to ${limit} songs.`,
  removedFromQueue: title => `Removed “${title}”`,
  undo: 'Undo',
  noConnection: 'No connection',
  songWithdrawn: title => `“${title}” is no longer available`,
  nothingPlayable: 'These songs are no longer available',
  songSkipped: title => `Couldn’t play “${title}”, so it was skipped`,
  songFailed: title => `Couldn’t play “${title}”`,
  reportProblem: 'Report problem',
};
