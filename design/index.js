export { createTint, getToneColor, palettes, tintOpacity } from './colors';
export {
  durationsMs,
  NARROW_WINDOW_WIDTH,
  radii,
  sizes,
  spacing,
  wrappingTextStyle,
} from './layout';
export { fontFamilies, LARGE_FONT_SCALE, maxFontScales, textStyles } from './typography';
