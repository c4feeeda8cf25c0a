export const lightColors = {
  background: '#efe6d9',
  surface: '#f9f3ea',
  surfaceRim: '#fffaf3',
  textPrimary: '#2a221c',
  textSecondary: '#62554a',
  accent: '#96461c',
  onAccent: '#fff8f0',
  checkboxFill: '#96461c',
  accentContainer: '#e8d3c0',
  onAccentContainer: '#8c4018',
  border: 'rgba(42, 34, 28, 0.1)',
  outline: '#8f8275',
  buttonOutline: 'rgba(42, 34, 28, 0.28)',
  fill: 'rgba(42, 34, 28, 0.08)',
  scrim: '#140e0a',
  error: '#a33524',
  onError: '#fff8f0',
  success: '#2c6a48',
};

export const darkColors = {
  background: '#1a1612',
  surface: '#262019',
  surfaceRim: '#3b342c',
  textPrimary: '#f0e8dc',
  textSecondary: '#b3a798',
  accent: '#eba273',
  onAccent: '#1a1612',
  checkboxFill: '#b85c26',
  accentContainer: '#3e2e23',
  onAccentContainer: '#eba273',
  border: 'rgba(240, 232, 220, 0.1)',
  outline: '#7a7064',
  buttonOutline: 'rgba(240, 232, 220, 0.28)',
  fill: 'rgba(240, 232, 220, 0.08)',
  scrim: '#000000',
  error: '#f08c78',
  onError: '#1a1612',
  success: '#7cc79c',
};

/** Colours drawn over artwork, which is the same in both themes. */
export const artworkColors = {
  foreground: '#fff8f0',
  onForeground: '#2a221c',
  motif: '#ffe3b8',
  scrim: '#2a0d04',
  featuredStart: '#6b1a14',
  featuredEnd: '#b4461a',
};

/**
 * Opacity of `background` over blurred artwork, from top to bottom. Whatever the artwork, `textPrimary` keeps a
 * contrast of 4.5 from the first stop, and `textSecondary` and `accent` keep it from the third.
 */
export const backdropFadeStops = [
  { offset: 0, opacity: 0.66 },
  { offset: 0.18, opacity: 0.75 },
  { offset: 0.42, opacity: 0.93 },
  { offset: 0.95, opacity: 1 },
];

/** Start and end colours of the gradients that replace missing artwork. */
export const artworkGradients = [
  ['#7a1f1a', '#d9622b'],
  ['#0f3d33', '#2f8a66'],
  ['#12294d', '#2b74a0'],
  ['#8a4a10', '#e09a2d'],
  ['#4e1740', '#b2486b'],
  ['#2c1e5c', '#6f4fae'],
  ['#12414d', '#4b9a9c'],
  ['#611226', '#bd3446'],
];

/** Top and bottom colours of the gradient behind the account forms. */
export const authGradients = {
  light: ['#671a16', '#bf4d1c'],
  dark: ['#2b0c0a', '#6e2a10'],
};
