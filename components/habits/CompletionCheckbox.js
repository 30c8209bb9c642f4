import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { durationsMs, radii, sizes } from '../../design';
import { Icon, Touchable } from '../ui';

const CHECK_ANIMATION = ZoomIn.duration(durationsMs.normal);

export function CompletionCheckbox({ label, isChecked, onPress, ...touchableProps }) {
  const { colors } = useTheme();
  // A row that scrolls into view already checked must not animate.
  const [wasPressed, setWasPressed] = useState(false);
  const icon = <Icon name="check" tone={isChecked ? 'inverse' : 'muted'} strokeWidth={2.25} />;

  function handlePress() {
    setWasPressed(!isChecked);
    onPress();
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      pressedScale={0.9}
      onPress={handlePress}
      style={[
        styles.checkbox,
        isChecked
          ? { backgroundColor: colors.text, borderColor: colors.text }
          : { borderColor: colors.outline },
      ]}
      {...touchableProps}
    >
      {isChecked && wasPressed ? (
        <Animated.View entering={CHECK_ANIMATION}>{icon}</Animated.View>
      ) : (
        icon
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
