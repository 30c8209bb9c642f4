export const palettes = {
  dark: {
    background: '#0E0E10',
    card: '#1B1B1E',
    control: '#29292D',
    divider: '#303035',
    outline: '#77777D',
    text: '#F5F5F4',
    textSecondary: '#B6B6BA',
    textMuted: '#98989E',
    textInverse: '#0E0E10',
    focus: '#FF7F62',
    shortBreak: '#5FD0A0',
    longBreak: '#82B4FF',
    success: '#5FD0A0',
    danger: '#FF8A8A',
    warning: '#E8BC6A',
    switchThumb: '#FFFFFF',
    scrim: '#00000080',
  },
  light: {
    background: '#F5F4F1',
    card: '#FFFFFF',
    control: '#EBE9E4',
    divider: '#E0DED8',
    outline: '#828287',
    text: '#17171A',
    textSecondary: '#4B4B4F',
    textMuted: '#646469',
    textInverse: '#FFFFFF',
    focus: '#B93815',
    shortBreak: '#10714A',
    longBreak: '#245DBE',
    success: '#10714A',
    danger: '#B3261E',
    warning: '#855A0C',
    switchThumb: '#FFFFFF',
    scrim: '#00000080',
  },
};

/** Tint opacities: `subtle` behind text, `strong` behind emoji and for tracks. */
export const tintOpacity = { subtle: 0.14, strong: 0.22 };

const TEXT_TONE_KEYS = {
  primary: 'text',
  secondary: 'textSecondary',
  muted: 'textMuted',
  inverse: 'textInverse',
};

/** A tone is primary, secondary, muted, inverse or a palette key such as focus or danger. */
export function getToneColor(colors, tone) {
  return colors[TEXT_TONE_KEYS[tone] ?? tone];
}

/** Returns a "#RRGGBB" color as "#RRGGBBAA". */
export function createTint(color, opacity = tintOpacity.subtle) {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
