import { Text } from '../ui';

/** The card's type scale. variant selects the font family only. */
const CARD_TEXT_STYLES = {
  headline: { variant: 'hero', fontSize: 46, lineHeight: 54, letterSpacing: -1.5 },
  title: { variant: 'bodyStrong', fontSize: 15, lineHeight: 21 },
  smallTitle: { variant: 'bodyStrong', fontSize: 12.5, lineHeight: 17 },
  body: { variant: 'body', fontSize: 13, lineHeight: 18 },
  caption: { variant: 'body', fontSize: 11, lineHeight: 16 },
};

/** Text that scales with the card instead of the system text size, so every image is the same. */
export function CardText({ type, scale, style, ...textProps }) {
  const { variant, fontSize, lineHeight, letterSpacing = 0 } = CARD_TEXT_STYLES[type];
  const scaledStyle = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: letterSpacing * scale,
  };

  return (
    <Text allowFontScaling={false} variant={variant} style={[scaledStyle, style]} {...textProps} />
  );
}
