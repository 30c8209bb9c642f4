import { PHASE_LABELS, UndoKind } from '../../constants/timer';
import { useActions, useAppStore } from '../../context/StoreContext';
import { getHabitOrDeleted } from '../../domain/habits/habitList';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Snackbar } from '../ui';

function selectMessage({ undo, habits }) {
  if (undo === null) {
    return null;
  }
  return undo.kind === UndoKind.SKIP
    ? `${PHASE_LABELS[undo.snapshot.phase.kind]} skipped`
    : `${getHabitOrDeleted(habits, undo.habitId).name} archived`;
}

export function UndoSnackbar() {
  const { undoLastAction } = useActions();
  const message = useAppStore(selectMessage);
  useAnnouncement(message && `${message}. Undo is available.`);

  return message && <Snackbar message={message} actionLabel="Undo" onAction={undoLastAction} />;
}
