import { StyleSheet } from 'react-native';
import { sizes } from '../../design';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An action without a fill, for banners, snackbars and cards. */
export function TextButton({ label, tone = 'primary', style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Text variant="labelStrong" tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
});
