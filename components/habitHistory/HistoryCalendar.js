import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../design';
import { addMonths, listMonthsOfYear } from '../../domain/habits/habitCalendar';
import { formatCount, formatDate } from '../../utils/format';
import { Card, Icon, IconButton, Text, Touchable } from '../ui';
import { MonthGrid } from './MonthGrid';
import { YearGrid } from './YearGrid';

const MONTH_VIEW = { unit: 'month', monthCount: 1, titlePattern: 'MMMM YYYY' };
const YEAR_VIEW = { unit: 'year', monthCount: 12, titlePattern: 'YYYY' };

/** In a narrower window, seven full-size touch targets need the screen's side padding too. */
const MIN_INSET_WINDOW_WIDTH = 7 * sizes.touchTarget + 2 * (sizes.screenPadding + spacing.xs);

/** Shows one month. Its title switches to the whole year, from which any month is one press away. */
export function HistoryCalendar({ history, color }) {
  const { monthKey, currentMonthKey, getDoneDateCount, showMonth } = history;
  const { width } = useWindowDimensions();
  const [isYearView, setIsYearView] = useState(false);
  const { unit, monthCount, titlePattern } = isYearView ? YEAR_VIEW : MONTH_VIEW;
  const monthKeys = isYearView ? listMonthsOfYear(monthKey) : [monthKey];
  const doneDateCount = monthKeys.reduce((total, key) => total + getDoneDateCount(key), 0);
  const title = formatDate(monthKey, titlePattern);
  const subtitle = `${formatCount(doneDateCount, 'day')} done`;

  function selectMonth(key) {
    showMonth(key);
    setIsYearView(false);
  }

  return (
    <Card style={[styles.card, width < MIN_INSET_WINDOW_WIDTH && styles.edgeToEdge]}>
      <View style={styles.header}>
        <Touchable
          aria-label={`${title}, ${subtitle}`}
          accessibilityHint={isYearView ? 'Shows the month' : 'Shows the whole year'}
          aria-expanded={isYearView}
          pressedScale={1}
          onPress={() => setIsYearView(!isYearView)}
          style={styles.titleButton}
        >
          <View style={styles.titleRow}>
            <Text variant="subheading" style={styles.title}>
              {title}
            </Text>
            <Icon name={isYearView ? 'chevron-up' : 'chevron-down'} size={16} tone="secondary" />
          </View>
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        </Touchable>
        <IconButton
          icon="chevron-left"
          label={`Previous ${unit}`}
          onPress={() => showMonth(addMonths(monthKey, -monthCount))}
        />
        <IconButton
          icon="chevron-right"
          label={`Next ${unit}`}
          disabled={monthKeys.includes(currentMonthKey)}
          onPress={() => showMonth(addMonths(monthKey, monthCount))}
        />
      </View>
      {isYearView ? (
        <YearGrid monthKeys={monthKeys} history={history} color={color} onSelect={selectMonth} />
      ) : (
        <MonthGrid weeks={history.weeks} color={color} onPressDate={history.toggleDate} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  edgeToEdge: { marginHorizontal: -sizes.screenPadding, borderRadius: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  titleButton: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
