export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { tile: 14, input: 16, button: 18, card: 20, sheet: 28, pill: 999 };

export const sizes = {
  screenPadding: 20,
  maxContentWidth: 600,
  touchTarget: 44,
  button: 56,
  row: 54,
  tabBar: 58,
};

/** Below this window width, controls drop icons and shorten labels to stay on one line. */
export const NARROW_WINDOW_WIDTH = 360;

export const durationsMs = { fast: 150, normal: 200, slow: 250 };

/**
 * For the growing child of a wrapping row. With flexShrink instead of maxWidth, Yoga sets its basis
 * to 0, so the row squeezes the text and never wraps.
 */
export const wrappingTextStyle = { flexGrow: 1, maxWidth: '100%' };
