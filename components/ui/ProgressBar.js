import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../design';
import { useTransitionStyle } from './useTransitionStyle';

/** fraction is 0 to 1. Without label the bar is decorative and hidden from screen readers. */
export function ProgressBar({ fraction, color, label, style }) {
  const { colors } = useTheme();
  const transitionStyle = useTransitionStyle('width');
  const percentage = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);

  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.control }, style]}
    >
      <Animated.View
        style={[
          styles.fill,
          transitionStyle,
          { width: `${percentage}%`, backgroundColor: color ?? colors.success },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill },
  fill: { height: '100%', borderRadius: radii.pill },
});
