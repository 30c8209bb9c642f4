import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { createTint, durationsMs, getToneColor, sizes, spacing } from '../../design';
import { Text } from '../ui';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SHORT_WINDOW_HEIGHT = 640;
const SHORT_WINDOW_DIAMETER = 236;
const PHONE_DIAMETER = 264;
const TABLET_DIAMETER = 320;
const STROKE_WIDTH = 14;
const TIMING = { duration: durationsMs.slow };
/** A tick moves the arc by less than this. Animating it would redraw the ring all day. */
const MIN_ANIMATED_DISTANCE = 6;

function useArcProps(targetOffset) {
  const offset = useSharedValue(targetOffset);

  useAnimatedReaction(
    () => targetOffset,
    (nextOffset, previousOffset) => {
      const isSmallStep =
        Math.abs(nextOffset - (previousOffset ?? nextOffset)) < MIN_ANIMATED_DISTANCE;
      offset.set(isSmallStep ? nextOffset : withTiming(nextOffset, TIMING));
    },
  );

  return useAnimatedProps(() => ({ strokeDashoffset: offset.get() }));
}

function getDiameter({ width, height, fontScale }) {
  if (height < SHORT_WINDOW_HEIGHT && fontScale <= 1) {
    return SHORT_WINDOW_DIAMETER;
  }
  return width > sizes.maxContentWidth ? TABLET_DIAMETER : PHONE_DIAMETER;
}

/** A ring filled clockwise to fraction, around label, children (the figure), caption and footer. */
export function ProgressRing({ tone, fraction, label, caption, footer, children }) {
  const { colors } = useTheme();
  const diameter = getDiameter(useWindowDimensions());
  const color = getToneColor(colors, tone);
  const center = diameter / 2;
  const circleProps = { cx: center, cy: center, r: center - STROKE_WIDTH / 2, fill: 'none' };
  const circumference = 2 * Math.PI * circleProps.r;
  const arcProps = useArcProps(circumference * (1 - fraction));

  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circleProps} stroke={createTint(color, 0.18)} strokeWidth={STROKE_WIDTH} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circleProps}
              animatedProps={arcProps}
              stroke={color}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text variant="ringLabel" tone={tone}>
        {label}
      </Text>
      {children}
      <Text variant="ringCaption" tone="secondary" align="center">
        {caption}
      </Text>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  // An SVG circle starts at 3 o'clock.
  drawing: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
