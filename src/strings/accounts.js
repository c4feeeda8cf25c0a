const formatChangeCount = count =>
  count === 1 ? '1 change has' : `${count} changes have`;

export const accountStrings = {
  tagline: 'Bhajans in your language, wherever you are.',

  fields: {
    displayName: 'Display name',
    email: 'Email',
    password: 'Password',
    passwordConfirmation: 'Confirm password',
    passwordHint: (minLength, maxLength) =>
      `${minLength} to ${maxLength} characters, with a letter and a digit.`,
  },

  validation: {
    displayNameRequired: 'Enter your name.',
    displayNameTooLong: maxLength => `Use ${maxLength} characters or fewer.`,
    emailRequired: 'Enter your email address.',
    emailInvalid: 'Enter an email address like name@example.com.',
    passwordRequired: 'Enter your password.',
    passwordLength: (minLength, maxLength) =>
      `Use ${minLength} to ${maxLength} characters.`,
    passwordComposition: 'Include at least one letter and one digit.',
    passwordMismatch: 'The passwords do not match.',
  },

  errors: {
    invalidCredentials: 'That email and password do not match. Try again.',
    emailTaken: 'This email already has an account. Sign in instead.',
    invalidInput: 'Please check your details and try again.',
    rateLimited: minuteCount =>
      minuteCount > 1
        ? `Too many attempts. Try again in ${minuteCount} minutes.`
        : 'Too many attempts. Try again in a minute.',
    unreachable:
      'Could not reach Manjira. Check your connection and try again.',
    unexpected: 'Something went wrong on our side. Try again in a moment.',
  },

  signIn: {
    title: 'Welcome back',
    rememberMe: 'Remember me',
    forgotPassword: 'Forgot password',
    submit: 'Sign in',
    newUserPrompt: 'New here?',
    createAccount: 'Create account',
    signOutNotices: {
      expired: 'You have been signed out. Please sign in again.',
      deleted: 'Your account has been deleted.',
    },
  },

  createAccount: {
    title: 'Create your account',
    submit: 'Create account',
    existingUserPrompt: 'Already have an account?',
    signIn: 'Sign in',
  },

  forgotPassword: {
    title: 'Forgot password',
    instructions:
      'Enter your email and we will send you a link to choose a new password.',
    submit: 'Send reset link',
    sentTitle: 'Check your email',
    sent: 'If an account exists, a reset link has been sent.',
    sentDetails:
      'The link works for one hour. If it has not arrived, look in your spam folder.',
    backToSignIn: 'Back to sign in',
    tryAgain: 'Use another email',
  },

  settings: {
    title: 'Settings',
    streamQuality: 'Streaming quality',
    streamQualities: {
      auto: {
        label: 'Auto',
        description: '64 kbps on mobile data, 128 kbps on Wi-Fi',
      },
      low: { label: 'Data saver', description: '64 kbps, about 29 MB an hour' },
      high: { label: 'High', description: '128 kbps, about 58 MB an hour' },
    },
    streamQualityNotSaved: 'Streaming quality was not saved.',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    account: 'Account',
    signOut: 'Sign out',
    signOutConfirmation: pendingChangeCount => ({
      title: 'Sign out before syncing?',
      message: `${formatChangeCount(pendingChangeCount)} not been saved to your account yet, and will be lost. Go online first to keep everything.`,
      confirmLabel: 'Sign out anyway',
    }),
    deleteAccount: 'Delete account',
    deletingAccount: 'Deleting your account…',
    deleteConfirmation: {
      title: 'Delete your account?',
      message:
        'Your playlists, favourites, ratings and reports will be removed from every device. This cannot be undone.',
      confirmLabel: 'Delete my account',
    },
    accountNotDeleted: 'Your account was not deleted.',
    version: version => `Manjira ${version}`,
  },

  crash: {
    title: 'Something went wrong',
    message: 'Your music and your library are safe.',
    restart: 'Restart Manjira',
  },
};
