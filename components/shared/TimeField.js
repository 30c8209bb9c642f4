import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAppStore } from '../../context/StoreContext';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../design';
import { formatTimeOfDay } from '../../utils/format';
import { Chip, Dialog, Icon, Text, Touchable, useTileStyle } from '../ui';

function TimeCard({ label, icon, text, hasError, ...touchableProps }) {
  const { colors } = useTheme();
  const tileStyle = useTileStyle();
  const borderColor = hasError ? colors.danger : colors.card;

  return (
    <Touchable
      style={[tileStyle, styles.card, { backgroundColor: colors.card, borderColor }]}
      {...touchableProps}
    >
      <View style={styles.labelRow}>
        {icon && <Icon name={icon} size={15} tone="secondary" />}
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      </View>
      <Text variant="metric" numberOfLines={1} adjustsFontSizeToFit>
        {text}
      </Text>
    </Touchable>
  );
}

/**
 * Shows value ("HH:mm") and opens the time picker. variant is "pill", for a ListRow, or "card", for
 * a TileGrid. Its accessible name is "<label>, <time>". The caller shows the error message.
 */
export function TimeField({ variant = 'pill', label, icon, value, onChange, hasError = false }) {
  const { TimePicker } = useServices();
  const { colorScheme } = useTheme();
  const uses24HourClock = useAppStore((state) => state.devicePreferences.uses24HourClock);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = formatTimeOfDay(value, uses24HourClock);
  const buttonProps = { 'aria-label': `${label}, ${text}`, onPress: () => setIsPickerOpen(true) };

  function confirmTime(timeOfDay) {
    setIsPickerOpen(false);
    onChange(timeOfDay);
  }

  return (
    <>
      {variant === 'card' ? (
        <TimeCard label={label} icon={icon} text={text} hasError={hasError} {...buttonProps} />
      ) : (
        <Chip label={text} variant={hasError ? 'danger' : 'secondary'} {...buttonProps} />
      )}
      {isPickerOpen && (
        <TimePicker
          value={value}
          uses24HourClock={uses24HourClock}
          colorScheme={colorScheme}
          Dialog={Dialog}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xxs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
