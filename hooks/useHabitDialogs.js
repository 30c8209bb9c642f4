import { useServices } from '../context/ServicesContext';

export function useHabitDialogs() {
  const { dialogs } = useServices();

  return {
    confirmDelete: (habit) =>
      dialogs.confirm({
        title: `Delete “${habit.name}”?`,
        message: 'Its history stays in your stats as “Deleted habit”. This cannot be undone.',
        confirmLabel: 'Delete',
        destructive: true,
      }),

    confirmDiscard: () =>
      dialogs.confirm({
        title: 'Discard your changes?',
        message: 'They have not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }),
  };
}
