import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { HabitResult } from '../../../constants/timer';
import { useAppStore } from '../../../context/StoreContext';
import { getHabitOrDeleted } from '../../../domain/habits/habitList';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { Chip } from '../../ui';
import { AnswerSheet } from '../sheets/AnswerSheet';

const RESULT_LABELS = {
  [HabitResult.DONE]: 'Done',
  [HabitResult.SKIPPED]: 'Skipped',
  [HabitResult.NONE]: 'Done?',
};

/** Shows the answer of a short break that has a habit, and opens the sheet that changes it. */
export function AnswerChip({ date, phase, showsName = true }) {
  const formatTime = useTimeFormat();
  const habit = useAppStore((state) => getHabitOrDeleted(state.habits, phase.habitId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDone = phase.habitResult === HabitResult.DONE;
  const resultLabel = RESULT_LABELS[phase.habitResult];

  return (
    <>
      <Chip
        label={showsName ? `${habit.icon} ${isDone ? habit.name : resultLabel}` : resultLabel}
        aria-label={`${habit.name}, ${formatTime(phase.startedAt)} break: ${resultLabel}`}
        variant={isDone ? 'success' : 'secondary'}
        trailingIcon={isDone ? 'check' : undefined}
        iconTone="success"
        onPress={() => setIsSheetOpen(true)}
        style={styles.chip}
      />
      {isSheetOpen && (
        <AnswerSheet date={date} phase={phase} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
