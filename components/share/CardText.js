import { textStyles } from '../../design';
import { Text } from '../ui';

/** Text that scales with the card instead of the system text size, so every image is the same. */
export function CardText({ variant, scale, style, ...textProps }) {
  const { fontSize, lineHeight, letterSpacing = 0 } = textStyles[variant];
  const scaledStyle = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: letterSpacing * scale,
  };

  return (
    <Text allowFontScaling={false} variant={variant} style={[scaledStyle, style]} {...textProps} />
  );
}
