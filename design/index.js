export { createTint, getToneColor, palettes, tintOpacity } from './colors';
export { durationsMs, radii, sizes, spacing, wrappingTextStyle } from './layout';
export { fontFamilies, LARGE_FONT_SCALE, maxFontScales, textStyles } from './typography';
