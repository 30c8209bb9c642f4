import moment from 'moment';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ALL_WEEKDAYS } from '../../constants/time';
import { useAppStore } from '../../context/StoreContext';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../design';
import { listWeekdays, toggleWorkingDay } from '../../domain/workingDays';
import { Text, Touchable } from '../ui';

const SINGLE_ROW_WIDTH = ALL_WEEKDAYS.length * sizes.touchTarget + 2 * sizes.screenPadding;

/** One toggle per weekday, in two rows where seven touch targets do not fit in one. */
export function WeekdayPicker({ workingDays, onChange }) {
  const { colors } = useTheme();
  const firstWeekday = useAppStore((state) => state.devicePreferences.firstWeekday);
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_WIDTH;

  return (
    <View role="group" aria-label="Working days" style={styles.row}>
      {listWeekdays(firstWeekday).map((weekday) => {
        const isWorkingDay = workingDays.includes(weekday);
        const shortName = moment.weekdaysShort(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={moment.weekdays(weekday)}
            aria-checked={isWorkingDay}
            onPress={() => onChange(toggleWorkingDay(workingDays, weekday))}
            style={[styles.target, isSingleRow ? styles.singleRowTarget : styles.doubleRowTarget]}
          >
            <View
              style={[
                styles.toggle,
                isWorkingDay
                  ? { backgroundColor: colors.text, borderColor: colors.text }
                  : { borderColor: colors.outline },
              ]}
            >
              <Text variant="labelStrong" tone={isWorkingDay ? 'inverse' : 'secondary'}>
                {isSingleRow ? shortName[0] : shortName}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TARGET_PADDING = 3;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -TARGET_PADDING },
  target: { padding: TARGET_PADDING },
  singleRowTarget: { flex: 1 },
  doubleRowTarget: { width: '25%' },
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
