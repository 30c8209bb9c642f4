import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design';
import { formatCount, formatDate } from '../../utils/format';
import { ProgressBar, Text, Touchable } from '../ui';

export function YearGrid({ monthKeys, history, color, onSelect }) {
  return (
    <View style={styles.grid}>
      {monthKeys.map((monthKey) => {
        const doneDateCount = history.getDoneDateCount(monthKey);
        const countText = formatCount(doneDateCount, 'day');
        return (
          <Touchable
            key={monthKey}
            aria-label={`${formatDate(monthKey, 'MMMM YYYY')}, ${countText} done`}
            disabled={monthKey > history.currentMonthKey}
            onPress={() => onSelect(monthKey)}
            style={styles.month}
          >
            <Text variant="bodyStrong">{formatDate(monthKey, 'MMM')}</Text>
            <Text variant="caption" tone="muted">
              {countText}
            </Text>
            <ProgressBar
              fraction={doneDateCount / moment(monthKey).daysInMonth()}
              color={color}
              style={styles.bar}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: spacing.md, paddingVertical: 10 },
  bar: { marginTop: spacing.xs },
});
