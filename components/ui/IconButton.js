import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes } from '../../design';
import { getControlColors } from './controlColors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button. label is read by screen readers only. */
export function IconButton({ icon, label, variant = 'secondary', style, ...touchableProps }) {
  const { colors } = useTheme();
  const { backgroundColor, tone } = getControlColors(colors, variant);

  return (
    <Touchable
      aria-label={label}
      pressedScale={0.92}
      style={[styles.button, { backgroundColor }, style]}
      {...touchableProps}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
