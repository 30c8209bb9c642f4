import { useTheme } from '../../context/ThemeContext';
import { getToneColor } from '../../design';
import { ICONS } from './icons';

/** A decorative icon. name is a key of ICONS; color overrides tone. */
export function Icon({ name, size = 20, tone = 'primary', color, strokeWidth = 2 }) {
  const { colors } = useTheme();
  const Glyph = ICONS[name];

  return (
    <Glyph
      aria-hidden
      size={size}
      color={color ?? getToneColor(colors, tone)}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
}
