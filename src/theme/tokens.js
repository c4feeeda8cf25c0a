export const fontFamilies = {
  regular: 'HankenGrotesk-Regular',
  medium: 'HankenGrotesk-Medium',
  semibold: 'HankenGrotesk-SemiBold',
};

// Indic vowel signs extend above and below the Latin em box and are clipped at lower ratios.
const LINE_HEIGHT_RATIO = 1.45;

function buildTextStyle(fontSize, weight) {
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
  };
}

export const typography = {
  // Letter spacing breaks the joins of Indic scripts: pageTitle and wordmark are for the app's own text only.
  pageTitle: { ...buildTextStyle(34, 'regular'), letterSpacing: -1 },
  wordmark: { ...buildTextStyle(23, 'semibold'), letterSpacing: -0.6 },
  detailTitle: buildTextStyle(24, 'medium'),
  headline: buildTextStyle(26, 'semibold'),
  sectionTitle: buildTextStyle(22, 'semibold'),
  cardTitle: buildTextStyle(19, 'semibold'),
  rowTitle: buildTextStyle(16, 'medium'),
  body: buildTextStyle(16, 'regular'),
  button: buildTextStyle(15, 'semibold'),
  chip: buildTextStyle(14, 'medium'),
  bodySmall: buildTextStyle(14, 'regular'),
  label: buildTextStyle(13, 'semibold'),
  caption: buildTextStyle(13, 'regular'),
  small: buildTextStyle(12, 'medium'),
};

/**
 * Limits on the system text size. Headings stop near 36 dp, as they do in the system's own apps, so that a word
 * still fits a line. `bar` is for text in the bars that stay on screen. All other text has no limit.
 */
export const maxFontScales = {
  pageTitle: 1.3,
  wordmark: 1,
  detailTitle: 1.5,
  headline: 1.4,
  sectionTitle: 1.6,
  cardTitle: 1.7,
  bar: 1.4,
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 22,
  barInset: 14,
};

export const radii = {
  artwork: 8,
  card: 12,
  largeCard: 18,
  sheet: 22,
  bar: 28,
  round: 999,
};

export const sizes = {
  touchTarget: 44,
  input: 50,
  topBar: 52,
  tabBar: 58,
  miniPlayer: 62,
  songRow: 62,
  rowArtwork: 48,
  detailArtwork: 132,
  detailBackdrop: 340,
  icon: 22,
  smallIcon: 18,
};

// Shadows show through translucent fills, so apply them to opaque views only.
export const shadows = {
  bar: { boxShadow: '0px 6px 20px rgba(42, 24, 10, 0.14)' },
  artwork: { boxShadow: '0px 10px 24px rgba(30, 14, 4, 0.28)' },
};

export const opacities = { disabled: 0.45 };
