import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppStore } from '../../../context/StoreContext';
import { spacing } from '../../../design';
import { getCompletionCount } from '../../../domain/stats/habitHistory';
import { getCurrentStreak } from '../../../domain/stats/streaks';
import { formatCount } from '../../../utils/format';
import { Chip } from '../../ui';

/** Says which streak a Done on date continues, if date is today. */
export function StreakHint({ date, habitId }) {
  const isDoneToday = useAppStore(
    ({ summaries }) => getCompletionCount(summaries, habitId, date) > 0,
  );
  const [wasDoneToday] = useState(isDoneToday);
  const streak = useAppStore(({ summaries, todayKey, settings: { workingDays } }) =>
    date === todayKey ? getCurrentStreak(summaries, habitId, { todayKey, workingDays }) : 0,
  );
  const streakIfDone = isDoneToday ? streak : streak + 1;

  if (streakIfDone < 2) {
    return null;
  }

  const length = `${formatCount(streakIfDone, 'day')} in a row`;
  return (
    <Chip
      icon="flame"
      iconTone="focus"
      label={wasDoneToday ? length : `Makes it ${length}`}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { marginTop: spacing.md },
});
