import { darkTheme, lightTheme } from '../theme';

const MIN_CONTRAST = 4.5;
const TINTED_COLORS = [
  'accent',
  'success',
  'warning',
  'danger',
  'concert',
  'cinema',
  'exhibition',
  'fleamarket',
  'family',
  'nightlife',
  'other',
] as const;

/** Returns the sRGB channels, from 0 to 1, of `layers` painted in order. */
function paintLayers(layers: string[]) {
  return layers.reduce(
    (below, hex) => {
      const [red, green, blue, alpha = 1] = hex
        .match(/\w\w/g)
        .map((pair) => parseInt(pair, 16) / 255);
      return [red, green, blue].map(
        (channel, index) => channel * alpha + below[index] * (1 - alpha),
      );
    },
    [0, 0, 0],
  );
}

function getLuminance(layers: string[]) {
  const [red, green, blue] = paintLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, ...backgroundLayers: string[]) {
  const luminances = [getLuminance([foreground]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, getTint }) => {
  test.each([
    ['text', 'background'],
    ['text', 'card'],
    ['secondaryText', 'background'],
    ['secondaryText', 'card'],
    ['secondaryText', 'surface'],
    ['accent', 'background'],
    ['accent', 'accentSurface'],
    ['onAccent', 'accent'],
    ['onAccent', 'danger'],
  ] as const)('keeps %s readable on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  describe.each(['card', 'background'] as const)('on the %s', (background) => {
    test.each(TINTED_COLORS)('keeps a %s badge readable', (color) => {
      expect(getContrast(colors[color], colors[background], getTint(color))).toBeGreaterThanOrEqual(
        MIN_CONTRAST,
      );
    });
  });

  test('keeps text on a scrim readable over a white picture', () => {
    expect(getContrast(colors.onImage, '#FFFFFF', colors.scrim)).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });
});
