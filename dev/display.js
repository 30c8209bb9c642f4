import { Dimensions } from 'react-native';
import { maxFontScales, textStyles } from '../design';

export const FRAME_RADIUS = 44;
export const PANEL_WIDTH = 400;
export const PANEL_GAP = 56;

const MIN_FRAMED_WINDOW_WIDTH = 1100;
const FRAME_WIDTH = 390;
const MAX_FRAME_HEIGHT = 844;
const FRAME_MARGIN = 24;

/** Returns the phone frame's rectangle, or null when the app fills the window. */
export function getFrameLayout() {
  const { innerWidth, innerHeight } = window;
  if (innerWidth < MIN_FRAMED_WINDOW_WIDTH) {
    return null;
  }
  const height = Math.min(MAX_FRAME_HEIGHT, innerHeight - 2 * FRAME_MARGIN);
  return {
    left: Math.round((innerWidth - FRAME_WIDTH - PANEL_GAP - PANEL_WIDTH) / 2),
    top: Math.round((innerHeight - height) / 2),
    width: FRAME_WIDTH,
    height,
  };
}

/** A browser has no system text size, so the type tokens are scaled instead. */
function scaleTextStyles(textScale) {
  for (const [variant, style] of Object.entries(textStyles)) {
    const scale = Math.min(textScale, maxFontScales[variant] ?? Infinity);
    style.fontSize *= scale;
    style.lineHeight *= scale;
  }
}

function applyWindowLayout({ textScale, hasPhoneInsets }) {
  const frame = getFrameLayout();
  const { classList, style } = document.body;
  classList.toggle('framed', frame !== null);
  classList.toggle('phone-insets', frame !== null || hasPhoneInsets);

  const windowDimensions = Dimensions.get('window');
  windowDimensions.fontScale = textScale;
  if (frame) {
    windowDimensions.width = frame.width;
    windowDimensions.height = frame.height;
    for (const [name, value] of Object.entries({ ...frame, radius: FRAME_RADIUS })) {
      style.setProperty(`--frame-${name}`, `${value}px`);
    }
  }
}

/** Gives the app a phone's window size, insets and text scale. Call it before the first render. */
export function simulateDisplay(options) {
  scaleTextStyles(options.textScale);
  applyWindowLayout(options);
  Dimensions.addEventListener('change', () => applyWindowLayout(options));
}
