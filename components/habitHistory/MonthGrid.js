import { StyleSheet, View } from 'react-native';
import { DateStatus } from '../../constants/habits';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../design';
import { formatDate } from '../../utils/format';
import { Text } from '../ui';
import { DateCell, DayOffMark, MAX_CELL_FONT_SCALE } from './DateCell';

function Legend({ color, hasDaysOff }) {
  const { colors } = useTheme();
  const marks = {
    Done: <View style={[styles.legendDot, { backgroundColor: color }]} />,
    Today: <View style={[styles.legendDot, { borderWidth: 1.5, borderColor: colors.text }]} />,
    ...(hasDaysOff && { 'Day off': <DayOffMark /> }),
  };

  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(marks).map(([label, mark]) => (
        <View key={label} style={styles.legendItem}>
          {mark}
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function MonthGrid({ weeks, color, onPressDate }) {
  const hasDaysOff = weeks.flat().some((date) => date.status === DateStatus.DAY_OFF);

  return (
    <View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0].map(({ dateKey }) => (
          <Text
            key={dateKey}
            variant="captionStrong"
            tone="muted"
            align="center"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.column}
          >
            {formatDate(dateKey, 'dd')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0].dateKey} style={styles.week}>
          {week.map((date) => (
            <View key={date.dateKey} style={styles.column}>
              {date.isInMonth && <DateCell {...date} color={color} onPress={onPressDate} />}
            </View>
          ))}
        </View>
      ))}
      <Legend color={color} hasDaysOff={hasDaysOff} />
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { marginBottom: spacing.xs },
  column: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    marginTop: spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendDot: { width: 10, height: 10, borderRadius: 5 },
});
