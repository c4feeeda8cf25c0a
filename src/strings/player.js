import { formatCount } from '../utils/formatCount';

const formatRatingCount = count =>
  `${formatCount(count)} ${count === 1 ? 'rating' : 'ratings'}`;
const formatStarCount = count => `${count} ${count === 1 ? 'star' : 'stars'}`;

export const playerStrings = {
  nowPlaying: 'Now playing',
  playingFrom: sourceTitle => `Playing from ${sourceTitle}`,
  openPlayer: (title, details) =>
    ['Open player', title, details].filter(Boolean).join(', '),
  menu: 'More options',
  play: 'Play',
  pause: 'Pause',
  previous: 'Previous song',
  next: 'Next song',
  shuffle: 'Shuffle',
  shuffleOn: 'On',
  seek: 'Position in song',
  seekValue: (position, duration) => `${position} of ${duration}`,
  volume: 'Volume',
  volumeValue: percent => `${percent}%`,
  loading: 'Loading…',
  offline: 'No connection',
  songsBySinger: singer => `Songs by ${singer}`,
  emptyTitle: 'Nothing is playing',
  emptyMessage: 'Choose a song to begin.',
  backToSong: 'Back to the song',
  findSong: 'Find a song',

  actions: {
    lyrics: 'Lyrics',
    playlist: 'Playlist',
    addToPlaylist: 'Add to playlist',
    share: 'Share',
    videos: 'Videos',
    relatedVideos: 'Related videos',
    queue: 'Queue',
    reportProblem: 'Report problem',
  },

  feedback: {
    rating: 'Your rating',
    rate: stars => `Rate ${formatStarCount(stars)}`,
    average: (average, count) => `${average} (${formatCount(count)})`,
    averageLabel: (average, count) =>
      `Rated ${average} from ${formatRatingCount(count)}`,
    unrated: 'No ratings yet',
    like: 'Like',
    dislike: 'Dislike',
    favourite: 'Favourite',
  },

  repeat: {
    title: 'Repeat',
    modes: { off: 'Off', all: 'All songs', one: 'This song' },
    captions: { off: null, all: 'All', one: 'One' },
    buttonLabel: state => `Repeat: ${state}`,
    counter: (currentPlay, totalPlays) => `${currentPlay}/${totalPlays}`,
    progress: (currentPlay, totalPlays) => `${currentPlay} of ${totalPlays}`,
    counting: (currentPlay, totalPlays) =>
      `Now playing ${currentPlay} of ${totalPlays}`,
    countHeading: 'Play this song a set number of times',
    presetLabel: totalPlays => `${totalPlays} times`,
    countLabel: 'Number of times',
    countPlaceholder: 'Any number',
    countError: (min, max) =>
      `Enter a number from ${min} to ${formatCount(max)}`,
    stopsAfter: 'Stop after the last time',
    continuesHint: 'The queue will continue afterwards',
    stopsHint: 'The music will stop afterwards',
    start: 'Start counting',
    update: 'Save count',
  },

  sleepTimer: {
    title: 'Sleep timer',
    subtitle: 'The music fades out gently.',
    off: 'Off',
    minutes: minuteCount => `${minuteCount} minutes`,
    endOfSong: 'End of this song',
    stopsIn: minuteCount => `Stops in ${minuteCount} min`,
    stopsAfterSong: 'Stops after this song',
  },

  share: {
    message: (title, collectionTitle, url) =>
      collectionTitle
        ? `Listen to ${title} from ${collectionTitle} on Manjira: ${url}`
        : `Listen to ${title} on Manjira: ${url}`,
    failed: "Couldn't open sharing. Try again.",
  },

  reorder: {
    moveUp: 'Move up',
    moveDown: 'Move down',
    remove: 'Remove',
    moved: (position, count) => `Moved to position ${position} of ${count}`,
  },

  queue: {
    title: 'Queue',
    heading: 'Up next',
    statuses: {
      idle: 'Paused',
      loading: 'Loading…',
      playing: 'Playing',
      paused: 'Paused',
      offline: 'No connection',
    },
    playNext: 'Play next',
    remove: 'Remove from queue',
    showEarlier: count => `Show ${count} earlier songs`,
    addSongs: 'Add songs',
    addFromSearch: 'Add from Search',
    addFromLibrary: 'Add from Library',
    emptyTitle: 'Your queue is empty',
    emptyMessage: 'Add a few songs to hear in order.',
  },

  addSongs: {
    title: 'Add to queue',
    sources: { search: 'Search', library: 'Library' },
    add: title => `Add ${title} to queue`,
    addAgain: title => `${title} is in the queue. Add it again`,
    addHint: 'Adds the song to the queue',
    addAll: 'Add all',
    playlistsError: "Couldn't load your playlists.",
    searchPlaceholder: 'Search for a song',
    noResultsTitle: 'No songs match',
    noResultsMessage: 'Try fewer words or another spelling.',
    lists: 'Favourites and playlists',
    favourites: 'Favourites',
    noFavouritesTitle: 'No favourites yet',
    noFavouritesMessage: 'Tap the heart on any song',
    emptyPlaylistTitle: 'This playlist is empty',
    emptyPlaylistMessage: 'Choose another playlist, or search for a song.',
    libraryError: "Couldn't load these songs",
  },

  lyrics: {
    title: 'Lyrics',
    textSize: 'Text size',
    smallerText: 'Smaller text',
    largerText: 'Larger text',
    latinLetters: 'Latin letters',
    automatic: 'Automatic spelling',
    seekHint: 'Plays from this line',
    emptyTitle: 'No lyrics yet',
    emptyMessage: "We don't have the words of this song.",
    error: "Couldn't load the lyrics",
  },

  videos: {
    title: 'Related videos',
    play: title => `Play video: ${title}`,
    playing: 'Playing',
    musicPaused: 'Music is paused while you watch',
    emptyTitle: 'No related videos found.',
    emptyMessage: 'This song has no videos yet.',
    error: "Couldn't load the videos",
    playbackError: "Couldn't play this video",
  },

  songLink: {
    title: 'Shared with you',
    addToQueue: 'Add to queue',
    sourceTitle: 'a shared link',
    notFoundTitle: 'Song not found',
    notFoundMessage: 'The link may be incomplete.',
    error: "Couldn't load this song",
  },
};
