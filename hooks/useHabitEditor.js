import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, useRouter } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useActions, useAppStore } from '../context/StoreContext';
import { listCategoryOptions } from '../domain/habits/categories';
import { canActivateHabit, canAddReminder } from '../domain/habits/habitList';
import {
  createBlankFormValues,
  habitSchema,
  toFormValues,
  toHabitFields,
} from '../domain/habits/habitSchema';
import { applyStarterHabit, listUnusedStarterHabits } from '../domain/habits/starterHabits';
import { useGoBack } from './useGoBack';
import { useHabitDialogs } from './useHabitDialogs';

/** habit is null for a new habit. */
export function useHabitEditor(habit) {
  const router = useRouter();
  const navigation = useNavigation();
  const goBack = useGoBack('/habits');
  const actions = useActions();
  const { confirmDelete, confirmDiscard } = useHabitDialogs();
  // The options come from the habits at mount, so that saving does not shift the closing form.
  const [initialHabits] = useState(useAppStore((state) => state.habits));
  const otherHabits = initialHabits.filter(({ id }) => id !== habit?.id);
  const [isAtHabitLimit, setIsAtHabitLimit] = useState(!habit && !canActivateHabit(initialHabits));
  const isFinishedRef = useRef(false);
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    mode: 'onChange',
    resolver: yupResolver(habitSchema),
    defaultValues: habit ? toFormValues(habit) : createBlankFormValues(initialHabits),
  });

  usePreventRemove(formState.isDirty, async ({ data }) => {
    if (isFinishedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  /** Validates, calls store(fields) and closes. store returns false at the limit of active habits. */
  function submitForm(store) {
    return handleSubmit((formValues) => {
      if (isFinishedRef.current) {
        return;
      }
      if (store(toHabitFields(formValues, otherHabits))) {
        isFinishedRef.current = true;
        goBack();
      } else {
        setIsAtHabitLimit(true);
      }
    })();
  }

  function storeHabit(fields) {
    return habit ? actions.updateHabit(habit.id, fields) : actions.addHabit(fields);
  }

  async function deleteHabit() {
    if ((await confirmDelete(habit)) && !isFinishedRef.current) {
      isFinishedRef.current = true;
      actions.deleteHabit(habit.id);
      // The habit's History may be underneath.
      router.dismissTo('/habits');
    }
  }

  function fillFromStarter(starter) {
    for (const [fieldName, value] of Object.entries(applyStarterHabit(getValues(), starter))) {
      setValue(fieldName, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  return {
    control,
    isAtHabitLimit,
    isAtReminderLimit: !habit?.reminderTime && !canAddReminder(otherHabits),
    categoryOptions: listCategoryOptions(initialHabits),
    starters: habit ? [] : listUnusedStarterHabits(initialHabits),
    fillFromStarter,
    saveHabit: () => submitForm(storeHabit),
    archiveHabit: () =>
      submitForm((fields) => storeHabit(fields) && actions.archiveHabit(habit.id)),
    restoreHabit: () =>
      submitForm((fields) => actions.restoreHabit(habit.id) && storeHabit(fields)),
    deleteHabit,
    cancelEditing: goBack,
    openHistory: () => router.navigate(`/habit/${habit.id}?from=editor`),
  };
}
