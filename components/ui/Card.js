import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../design';

export function Card({ style, ...viewProps }) {
  const { colors } = useTheme();

  return <View style={[styles.card, { backgroundColor: colors.card }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
});
