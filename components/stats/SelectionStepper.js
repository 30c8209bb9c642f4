import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../design';
import { IconButton, Text, Touchable } from '../ui';

/**
 * Names the selected item of a chart and steps through the items with full-size targets.
 * describeItem(index) returns its text. onOpen is absent for an item longer than a day.
 */
export function SelectionStepper({
  label,
  unit,
  index,
  itemCount,
  describeItem,
  onSelect,
  onOpen,
}) {
  const { colors } = useTheme();
  const { deviceSettings } = useServices();
  const description = describeItem(index);

  function selectIndex(nextIndex) {
    onSelect(nextIndex);
    deviceSettings.announce(describeItem(nextIndex));
  }

  const descriptionText = (
    <Text variant="labelStrong" align="center">
      {description}
    </Text>
  );

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.stepper, { backgroundColor: colors.control }]}
    >
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={`Previous ${unit}`}
        disabled={index === 0}
        onPress={() => selectIndex(index - 1)}
      />
      {onOpen ? (
        <Touchable aria-label={`Open day: ${description}`} onPress={onOpen} style={styles.item}>
          {descriptionText}
          <Text variant="caption" tone="secondary" align="center" style={styles.link}>
            Open day
          </Text>
        </Touchable>
      ) : (
        <View style={styles.item}>{descriptionText}</View>
      )}
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={`Next ${unit}`}
        disabled={index === itemCount - 1}
        onPress={() => selectIndex(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.tile },
  item: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget + spacing.xs,
    paddingVertical: spacing.xs,
  },
  link: { textDecorationLine: 'underline' },
});
