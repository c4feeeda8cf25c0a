const formatSongCount = count => (count === 1 ? '1 song' : `${count} songs`);

export const syncStrings = {
  conflict: 'Synced changes from another device',
  duplicateSong: 'Already in this playlist',
  duplicateName: name => `You already have a playlist called “${name}”`,
  emptyName: 'Give your playlist a name',
  nameTooLong: maxLength => `Use ${maxLength} characters or fewer`,
  playlistLimit: maxCount =>
    `You can have up to ${maxCount} playlists. Delete one to make room.`,
  playlistFull: maxCount => `A playlist can hold up to ${maxCount} songs`,
  playlistMissing: 'This playlist has been deleted',
  playlistRenamed: (requestedName, savedName) =>
    `You already had “${requestedName}”, so the new playlist is “${savedName}”`,
  songsAdded: ({ playlistName, addedCount, duplicateCount }) => {
    const added = `Added ${formatSongCount(addedCount)} to ${playlistName}`;
    if (duplicateCount === 0) {
      return added;
    }
    const verb = duplicateCount === 1 ? 'was' : 'were';
    return `${added}. ${duplicateCount} ${verb} already in this playlist.`;
  },
  songRemoved: title => `Removed ${title}`,
  undo: 'Undo',
  changeRejected: 'One of your changes couldn’t be saved',
};
