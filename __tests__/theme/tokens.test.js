import {
  backdropFadeStops,
  darkColors,
  lightColors,
} from '../../src/theme/colors';
import { typography } from '../../src/theme/tokens';

const TEXT_COLOR_PAIRS = [
  ...['textPrimary', 'textSecondary', 'accent', 'error', 'success'].flatMap(
    text => [
      [text, 'background'],
      [text, 'surface'],
    ],
  ),
  ['onAccent', 'accent'],
  ['onAccentContainer', 'accentContainer'],
  ['textSecondary', 'accentContainer'],
  ['accent', 'accentContainer'],
  ['onError', 'error'],
];

/** WCAG 2 relative luminance of a #rrggbb colour. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(channel => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** The colour of `hexColor` at `opacity` over a grey whose channels are all `greyLevel`. */
function blendOverGrey(hexColor, opacity, greyLevel) {
  return hexColor.replace(/\w\w/g, channel =>
    Math.round(parseInt(channel, 16) * opacity + greyLevel * (1 - opacity))
      .toString(16)
      .padStart(2, '0'),
  );
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_, colors) => {
  test.each(TEXT_COLOR_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (text, background) => {
      expect(
        computeContrastRatio(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each([
    ['textPrimary', 0],
    ['textSecondary', 2],
    ['accent', 2],
  ])(
    '%s keeps a contrast of 4.5 over black and white artwork from fade stop %d',
    (text, stopIndex) => {
      const { opacity } = backdropFadeStops[stopIndex];

      const ratios = [0, 255].map(greyLevel =>
        computeContrastRatio(
          colors[text],
          blendOverGrey(colors.background, opacity, greyLevel),
        ),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('an input outline has a contrast of at least 3', () => {
    expect(
      computeContrastRatio(colors.outline, colors.surface),
    ).toBeGreaterThanOrEqual(3);
  });
});

describe('typography', () => {
  const textStyles = Object.values(typography);

  test('line heights leave room for Indic vowel signs', () => {
    const ratios = textStyles.map(style => style.lineHeight / style.fontSize);

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(1.45);
  });

  test('no text is smaller than 12 dp', () => {
    expect(
      Math.min(...textStyles.map(style => style.fontSize)),
    ).toBeGreaterThanOrEqual(12);
  });

  test("only the variants for the app's own text have letter spacing", () => {
    const spacedVariants = Object.keys(typography).filter(
      variant => typography[variant].letterSpacing,
    );

    expect(spacedVariants).toEqual(['pageTitle', 'wordmark']);
  });
});
