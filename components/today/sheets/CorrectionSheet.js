import { useServices } from '../../../context/ServicesContext';
import { useActions } from '../../../context/StoreContext';
import { getSessionEnd } from '../../../domain/timer/sessions';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { formatCount } from '../../../utils/format';
import { ListRow, Sheet } from '../../ui';

/** Offers the corrections for an ended session. laterSessionCount includes a running one. */
export function CorrectionSheet({ date, session, laterSessionCount, onClose }) {
  const { dialogs } = useServices();
  const actions = useActions();
  const endTime = useTimeFormat()(getSessionEnd(session));

  async function confirmCorrection(request, correct) {
    if (await dialogs.confirm({ ...request, destructive: true })) {
      onClose();
      correct(date, session.id);
    }
  }

  const stopRequest = {
    title: `Did you stop at ${endTime}?`,
    message: `This removes the ${formatCount(laterSessionCount, 'later session')} of this day, and any habits done in those breaks. It cannot be undone.`,
    confirmLabel: 'I stopped here',
  };
  const removeRequest = {
    title: 'Remove this session?',
    message: 'Its focus time and its break no longer count. This cannot be undone.',
    confirmLabel: 'Remove',
  };

  return (
    <Sheet title={session.title} detail={`until ${endTime}`} onClose={onClose}>
      {laterSessionCount > 0 && (
        <ListRow
          icon="pause"
          title="I stopped here"
          titleVariant="bodyStrong"
          subtitle={`Remove everything after ${endTime}`}
          onPress={() => confirmCorrection(stopRequest, actions.stopAfterSession)}
        />
      )}
      <ListRow
        icon="trash"
        tone="danger"
        title="Remove session"
        titleVariant="bodyStrong"
        subtitle="Only this session and its break"
        onPress={() => confirmCorrection(removeRequest, actions.removeSession)}
      />
    </Sheet>
  );
}
