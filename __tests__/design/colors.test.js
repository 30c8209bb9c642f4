import { HABIT_COLORS } from '../../constants/habits';
import { palettes, tintOpacity } from '../../design';

const SURFACE_KEYS = ['background', 'card', 'control'];
const TEXT_KEYS = ['text', 'textSecondary', 'textMuted'];
const ACCENT_KEYS = ['focus', 'shortBreak', 'longBreak', 'success', 'danger', 'warning'];
const MIN_TEXT_CONTRAST = 4.5;
const MIN_SHAPE_CONTRAST = 3;

function parseChannels(color) {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast of color on surface, tinted with color at the given opacity. */
function getContrast(color, surface, opacity = 0) {
  const channels = parseChannels(color);
  const surfaceChannels = parseChannels(surface).map(
    (channel, index) => channel * (1 - opacity) + channels[index] * opacity,
  );
  const luminances = [channels, surfaceChannels].map((value) => getLuminance(value) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries(palettes))('%s palette', (colorScheme, colors) => {
  test.each([...TEXT_KEYS, ...ACCENT_KEYS])('%s has text contrast on every surface', (key) => {
    const contrasts = SURFACE_KEYS.map((surfaceKey) =>
      getContrast(colors[key], colors[surfaceKey]),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['success', 'danger', 'warning'])('%s has text contrast on its own tint', (key) => {
    const contrast = getContrast(colors[key], colors.background, tintOpacity.subtle);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('textInverse has text contrast on the primary fill', () => {
    expect(getContrast(colors.textInverse, colors.text)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each([colors.outline, ...HABIT_COLORS.map(({ value }) => value)])(
    '%s has shape contrast on a card',
    (color) => {
      expect(getContrast(color, colors.card)).toBeGreaterThanOrEqual(MIN_SHAPE_CONTRAST);
    },
  );
});
