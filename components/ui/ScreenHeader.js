import { StyleSheet, View } from 'react-native';
import { spacing, wrappingTextStyle } from '../../design';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** onBack adds the button of a stacked screen, and onClose that of a modal. */
export function ScreenHeader({ title, subtitle, action, onBack, onClose }) {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
      <View style={styles.body}>
        <View style={[styles.titles, onBack && styles.stackedTitles]}>
          <Text role="heading" variant={onBack ? 'heading' : 'title'} numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="label" tone="secondary">
              {subtitle}
            </Text>
          )}
        </View>
        {action}
      </View>
      {onClose && <IconButton icon="x" label="Close" onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 52 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  titles: wrappingTextStyle,
  stackedTitles: { flexBasis: 120 },
});
