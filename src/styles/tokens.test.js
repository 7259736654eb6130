import { colors, tones } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;

function parseColor(hex) {
  const [red, green, blue, alpha = 1] = hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** Returns the WCAG relative luminance of `hex` drawn over `backdropHex`. */
function getLuminance(hex, backdropHex = hex) {
  const { channels, alpha } = parseColor(hex);
  const backdrop = parseColor(backdropHex).channels;
  const [red, green, blue] = channels
    .map((channel, index) => channel * alpha + backdrop[index] * (1 - alpha))
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background, backdrop) {
  const luminances = [getLuminance(foreground), getLuminance(background, backdrop)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['background', 'surface', 'card', 'control'])('on the %s colour', (ground) => {
  test.each(['textPrimary', 'textSecondary', 'textMuted', 'accent', 'success', 'info', 'danger'])(
    '%s text is readable',
    (text) => {
      expect(getContrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test('an input outline is visible', () => {
    expect(getContrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(
      MIN_OUTLINE_CONTRAST,
    );
  });
});

test.each(Object.keys(tones))('the %s tone is readable on its tint over a card', (tone) => {
  const { color, tint } = tones[tone];
  expect(getContrast(color, tint, colors.card)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each([
  ['onAccent', 'accent'],
  ['onAccent', 'accentLight'],
  ['onSuccess', 'success'],
  ['onDangerFill', 'dangerFill'],
])('%s text is readable on %s', (text, fill) => {
  expect(getContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
