import { useTheme } from '../../context/ThemeContext';
import { durationsMs } from '../../design';

/** Returns the style that makes an Animated.View ease changes to the given style properties. */
export function useTransitionStyle(transitionProperty, durationMs = durationsMs.normal) {
  const { isMotionReduced } = useTheme();

  return isMotionReduced
    ? null
    : { transitionProperty, transitionDuration: durationMs, transitionTimingFunction: 'ease-out' };
}
