export const libraryStrings = {
  title: 'Library',
  playlists: 'Playlists',
  newPlaylist: 'New playlist',
  noPlaylistsTitle: 'Create your first playlist',
  noPlaylistsMessage: 'Keep the songs for your morning or a festival together.',
  errorTitle: "Couldn't load your playlists",

  favourites: {
    title: 'Favourites',
    emptyTitle: 'Tap the heart on any song',
    emptyMessage:
      'The songs you love will wait for you here, on all your devices.',
    errorTitle: "Couldn't load your favourites",
  },

  playlist: {
    kind: 'Playlist',
    actions: name => `More options for ${name}`,
    rename: 'Rename',
    delete: 'Delete',
    deleteTitle: name => `Delete “${name}”?`,
    deleteMessage:
      "It will be removed from all your devices. This can't be undone.",
    deleteConfirm: 'Delete playlist',
    deleted: 'Playlist deleted',
    removeSong: 'Remove from playlist',
    emptyTitle: 'No songs yet',
    emptyMessage: 'Tap the three dots beside any song, then “Add to playlist”.',
    missingTitle: 'This playlist has been deleted',
    missingMessage: 'Your other playlists are in your library.',
    backToLibrary: 'Back to Library',
    errorTitle: "Couldn't load this playlist",
  },

  nameForm: {
    renameTitle: 'Rename playlist',
    label: 'Playlist name',
    create: 'Create',
    createAndAdd: 'Create and add',
    save: 'Save',
  },

  addToPlaylist: {
    title: 'Add to playlist',
    showMore: 'Show more playlists',
  },
};
