import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../design';
import { IconButton, ListRow } from '../ui';
import { MinutesInput } from './MinutesInput';

const MAX_INLINE_FONT_SCALE = 1.1;

/** A row that sets minutes within limits, typed or by stepMinutes. tone is its phase's color. */
export function LengthStepper({ title, tone, minutes, stepMinutes, limits, onChange }) {
  const { colors, fontScale } = useTheme();
  const { deviceSettings } = useServices();
  const { min, max } = limits;
  const isLargeText = fontScale > MAX_INLINE_FONT_SCALE;

  function changeMinutes(requestedMinutes) {
    const nextMinutes = Math.min(Math.max(requestedMinutes, min), max);
    onChange(nextMinutes);
    deviceSettings.announce(`${nextMinutes} minutes`);
  }

  const controls = (
    <View style={styles.controls}>
      <IconButton
        icon="minus"
        label={`Shorten ${title.toLowerCase()}`}
        disabled={minutes <= min}
        onPress={() => changeMinutes(minutes - stepMinutes)}
      />
      <MinutesInput
        label={`${title} minutes`}
        minutes={minutes}
        limits={limits}
        onChange={changeMinutes}
      />
      <IconButton
        icon="plus"
        label={`Lengthen ${title.toLowerCase()}`}
        disabled={minutes >= max}
        onPress={() => changeMinutes(minutes + stepMinutes)}
      />
    </View>
  );

  return (
    <ListRow
      leading={<View style={[styles.swatch, { backgroundColor: colors[tone] }]} />}
      title={title}
      titleVariant="bodyStrong"
      subtitle={`${min} to ${max} min`}
      trailing={isLargeText && controls}
      accessory={!isLargeText && controls}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: spacing.md },
  swatch: { width: 4, height: 32, borderRadius: radii.pill },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
