import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { BreakPrompt } from '../../../constants/timer';
import { useActions, useAppStore } from '../../../context/StoreContext';
import { createBreakReference, getBreakPrompt } from '../../../domain/habits/breakHabit';
import { getDisplayedDate } from '../../../domain/timer/dayStatus';
import { useDay } from '../../../hooks/useDay';
import { useFocusedValue } from '../../../hooks/useFocusedValue';
import { AnswerSheet } from './AnswerSheet';
import { ChooseHabitSheet } from './ChooseHabitSheet';

/** Opens the sheet that the latest break calls for, while no other screen covers the tabs. */
export function BreakPromptSheet() {
  const { dismissBreakPrompt } = useActions();
  const isFocused = useIsFocused();
  const date = useFocusedValue(getDisplayedDate);
  const habits = useAppStore((state) => state.habits);
  const duePrompt = getBreakPrompt(useDay(date), habits);
  // An answered prompt is no longer due, but its sheet stays until the check animation ends.
  const [answeredPrompt, setAnsweredPrompt] = useState(null);
  const openPrompt = answeredPrompt ?? duePrompt;

  if (!isFocused || openPrompt === null) {
    return null;
  }

  const { prompt, phase } = openPrompt;
  const dismissPrompt = () => dismissBreakPrompt(createBreakReference(date, phase), prompt);

  return prompt === BreakPrompt.CHOOSE ? (
    <ChooseHabitSheet key={phase.id} date={date} phase={phase} onClose={dismissPrompt} />
  ) : (
    <AnswerSheet
      key={phase.id}
      date={date}
      phase={phase}
      onDone={() => setAnsweredPrompt(openPrompt)}
      onClose={answeredPrompt ? () => setAnsweredPrompt(null) : dismissPrompt}
    />
  );
}
