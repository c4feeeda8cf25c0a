import { formatCount } from '../utils/formatCount';

const formatRatingCount = count =>
  `${formatCount(count)} ${count === 1 ? 'rating' : 'ratings'}`;

export const catalogueStrings = {
  play: 'Play',
  playTitle: title => `Play ${title}`,
  playAll: 'Play all',
  remainingSongsFailed: "Couldn't add the rest of this list to the queue",
  kinds: { album: 'Album', movie: 'Movie' },
  languageFilter: {
    label: 'Language',
    all: 'All',
    showAll: 'Show all languages',
    emptyTitle: languageName => `Nothing in ${languageName} yet`,
    emptyMessage: 'Try another language, or come back soon.',
  },
  empty: {
    title: 'Nothing here yet',
    message: 'New music will appear here as soon as it is added.',
    checkAgain: 'Check again',
  },
  home: {
    greetings: {
      morning: name => `Good morning, ${name}`,
      afternoon: name => `Good afternoon, ${name}`,
      evening: name => `Good evening, ${name}`,
    },
    weekdays: [
      'Sunday',
      'Monday',
      'Tuesday',
      'Wednesday',
      'Thursday',
      'Friday',
      'Saturday',
    ],
    featuredOccasion: occasion => `For ${occasion}`,
    recentlyPlayed: 'Recently played',
    newlyAdded: 'Newly added',
    collections: 'Albums & Movies',
    previousPage: 'Previous albums and movies',
    nextPage: 'Next albums and movies',
    seeAll: 'See all',
    seeAllTopRated: 'See all top rated songs',
    errorTitle: "Couldn't load your songs",
    sectionFailed: "Couldn't load this.",
    refreshFailed: "Couldn't refresh. Showing what's saved.",
  },
  topRated: {
    title: 'Top rated',
    ratingCount: formatRatingCount,
    ratingSummary: (average, count) =>
      `${average} stars · ${formatRatingCount(count)}`,
    ratingLabel: (average, count) =>
      `rated ${average} out of 5, ${formatRatingCount(count)}`,
    emptyTitle: 'No top rated songs yet',
    emptyMessage: 'A song appears here once five listeners have rated it.',
    errorTitle: "Couldn't load the top rated songs",
  },
  browse: {
    title: 'Browse',
    segments: { album: 'By Album', movie: 'By Movie', deity: 'By Deity' },
    errorTitles: {
      album: "Couldn't load the albums",
      movie: "Couldn't load the movies",
      deity: "Couldn't load the deities",
    },
  },
  collection: {
    playSelected: count =>
      count === 0 ? 'Play selected' : `Play selected (${count})`,
    addSelectedToPlaylist: 'Add selected to playlist',
    selectSong: title => `Select ${title}`,
    disc: discNumber => `Disc ${discNumber}`,
    reactions: {
      like: count => `Like, ${formatCount(count)}`,
      dislike: count => `Dislike, ${formatCount(count)}`,
    },
    emptyTitle: 'No songs here yet',
    errorTitles: {
      album: "Couldn't load this album",
      movie: "Couldn't load this movie",
    },
  },
  singer: { kind: 'Singer', errorTitle: "Couldn't load this singer's songs" },
  deity: { errorTitle: "Couldn't load these songs" },
  search: {
    label: 'Search songs, albums and movies',
    placeholder: 'Songs, singers, albums, movies',
    clear: 'Clear search',
    promptTitle: 'Find any bhajan',
    promptMessage:
      'Type it as you say it, in English letters or your own script.',
    recent: 'Recent searches',
    clearRecent: 'Clear',
    clearRecentLabel: 'Clear recent searches',
    removeRecent: text => `Remove ${text} from recent searches`,
    segments: {
      songs: count => `Songs ${count}`,
      albums: count => `Albums ${count}`,
      movies: count => `Movies ${count}`,
    },
    emptySegmentTitles: {
      songs: 'No songs match',
      albums: 'No albums match',
      movies: 'No movies match',
    },
    emptySegmentMessage: 'There are matches under another heading above.',
    bestMatch: 'Best match',
    sourceTitle: 'Search',
    emptyTitle: 'No songs, albums or movies match',
    emptyMessage: "Try fewer words, or the singer's name.",
    errorTitle: "Couldn't search",
  },
  songActions: {
    playNext: 'Play next',
    addToQueue: 'Add to queue',
    addToPlaylist: 'Add to playlist',
    addFavourite: 'Add to favourites',
    removeFavourite: 'Remove from favourites',
    favouriteAdded: 'Added to favourites',
    favouriteRemoved: 'Removed from favourites',
    openAlbum: 'Go to album',
    openMovie: 'Go to movie',
    openSinger: 'Go to singer',
    share: 'Share',
    reportProblem: 'Report problem',
  },
};
