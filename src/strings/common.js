import { formatCount } from '../utils/formatCount';

export const commonStrings = {
  appName: 'manjira',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  settings: 'Settings',
  loading: 'Loading',
  tryAgain: 'Try again',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  tabs: {
    HomeTab: 'Home',
    SearchTab: 'Search',
    BrowseTab: 'Browse',
    LibraryTab: 'Library',
  },
  errorTitle: "Couldn't load this",
  errorMessage: 'The connection may be weak.',
  loadMoreFailed: "Couldn't load more.",
  loadMoreOffline: "More will appear when you're back online.",
  offlineTitle: 'No connection',
  offlineMessage: "This will appear as soon as you're back online.",
  offlineBanner: pendingChangeCount => {
    if (pendingChangeCount === 0) {
      return "You're offline. Showing what's saved.";
    }
    const noun = pendingChangeCount === 1 ? 'change' : 'changes';
    return `You're offline. ${pendingChangeCount} ${noun} will sync later.`;
  },
  songUnavailable: 'No longer available',
  songActions: title => `More options for ${title}`,
  songCount: count => `${formatCount(count)} ${count === 1 ? 'song' : 'songs'}`,
  minutes: minuteCount => `${minuteCount} min`,
  hours: hourCount => `${hourCount} h`,
  languageNames: {
    as: 'Assamese',
    bn: 'Bengali',
    en: 'English',
    gu: 'Gujarati',
    hi: 'Hindi',
    kn: 'Kannada',
    ks: 'Kashmiri',
    ml: 'Malayalam',
    mr: 'Marathi',
    ne: 'Nepali',
    or: 'Odia',
    pa: 'Punjabi',
    sa: 'Sanskrit',
    sd: 'Sindhi',
    ta: 'Tamil',
    te: 'Telugu',
    ur: 'Urdu',
  },
};
