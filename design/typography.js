// Android falls back to the system font when fontWeight is set on a loaded font, so each weight is
// its own family.
export const fontFamilies = {
  medium: 'Montserrat_500Medium',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
};

const { medium, semibold, bold } = fontFamilies;

const label = { fontFamily: medium, fontSize: 13, lineHeight: 18 };
const overline = {
  fontFamily: semibold,
  fontSize: 12,
  lineHeight: 17,
  letterSpacing: 1.1,
  textTransform: 'uppercase',
};

export const textStyles = {
  countdown: { fontFamily: semibold, fontSize: 62, lineHeight: 72, letterSpacing: -1.5 },
  hero: { fontFamily: bold, fontSize: 46, lineHeight: 54, letterSpacing: -1.5 },
  display: { fontFamily: bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  metric: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  metricCompact: { fontFamily: bold, fontSize: 20, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: semibold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  label,
  labelStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: semibold, fontSize: 12, lineHeight: 17 },
  overline,
  ringLabel: { ...overline },
  ringCaption: { ...label },
  tab: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
};

/** Above this system text scale, layouts give up columns and fixed headers. */
export const LARGE_FONT_SCALE = 1.4;

/** Limits on the system text scale, for text that is already large or has a fixed frame. */
export const maxFontScales = {
  countdown: 1.1,
  hero: 1.1,
  display: 1.3,
  title: 1.4,
  metric: 1.4,
  metricCompact: 1.4,
  heading: 1.6,
  ringLabel: 1.3,
  ringCaption: 1.3,
  tab: 1.3,
};
