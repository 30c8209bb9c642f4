import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

// Arcs of one circle with center (24, 24) and radius 18, clockwise from 12 o'clock.
const FOCUS_ARC = 'M28.66 6.61 A18 18 0 1 1 6 24';
const BREAK_ARC = 'M8.9 14.2 A18 18 0 0 1 18.44 6.88';

/** The app's mark: a long focus arc and a short break arc. */
export function BrandMark({ size = 44 }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" fill="none">
      <Path d={FOCUS_ARC} stroke={colors.focus} strokeWidth={6.5} strokeLinecap="round" />
      <Path d={BREAK_ARC} stroke={colors.shortBreak} strokeWidth={6.5} strokeLinecap="round" />
    </Svg>
  );
}
