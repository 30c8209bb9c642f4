export { createTint, getToneColor, palettes, tintOpacity } from './colors';
export { durationsMs, radii, sizes, spacing } from './layout';
export { fontFamilies, maxFontScales, textStyles } from './typography';
