import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes } from '../../design';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';
import { useTransitionStyle } from './useTransitionStyle';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

function SwitchTrack({ value }) {
  const { colors } = useTheme();
  const transitionStyle = useTransitionStyle(['backgroundColor', 'transform']);

  return (
    <Animated.View
      style={[
        styles.track,
        transitionStyle,
        { backgroundColor: value ? colors.success : colors.outline },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          transitionStyle,
          {
            backgroundColor: colors.switchThumb,
            transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
          },
        ]}
      />
    </Animated.View>
  );
}

/** A switch on its own, for a row that holds a second control. */
export function Switch({ label, value, onChange, disabled }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <SwitchTrack value={value} />
    </Touchable>
  );
}

/** A ListRow that toggles value wherever it is pressed. */
export function SwitchRow({ title, subtitle, value, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      accessory={<SwitchTrack value={value} />}
      chevron={false}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
