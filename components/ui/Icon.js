import { useTheme } from '../../context/ThemeContext';
import { getToneColor } from '../../design';
import { ICONS } from './icons';

const MAX_ICON_SCALE = 1.3;

/** A decorative icon that grows with the text size. name is a key of ICONS; color overrides tone. */
export function Icon({
  name,
  size = 20,
  tone = 'primary',
  color,
  strokeWidth = 2,
  maxScale = MAX_ICON_SCALE,
}) {
  const { colors, fontScale } = useTheme();
  const Glyph = ICONS[name];

  return (
    <Glyph
      aria-hidden
      size={size * Math.min(Math.max(fontScale, 1), maxScale)}
      color={color ?? getToneColor(colors, tone)}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
}
