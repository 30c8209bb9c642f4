import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/** A pressable that dims and shrinks while pressed. It has no animated node, so lists stay cheap. */
export function Touchable({ role = 'button', pressedScale = 0.96, disabled, style, ...props }) {
  const { isMotionReduced } = useTheme();
  const scale = isMotionReduced ? 1 : pressedScale;

  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && [styles.pressed, { transform: [{ scale }] }],
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
