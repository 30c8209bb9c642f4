import { router } from 'expo-router';
import { useServices } from '../../context/ServicesContext';
import { useActions, useAppStore } from '../../context/StoreContext';
import { useDataAction } from '../../hooks/useDataAction';
import { toDateKey } from '../../utils/dateKeys';
import { formatRelativeDate } from '../../utils/format';
import { FieldError } from '../shared/FieldError';
import { ListGroup, ListRow, Section } from '../ui';

const DELETE_DIALOG = {
  title: 'Delete all data?',
  message:
    'Every habit, all history and your settings will be erased from this phone. Only a backup can bring them back.',
  confirmLabel: 'Delete everything',
  destructive: true,
};

function selectLastBackupLabel({ settings: { lastBackupAt }, todayKey }) {
  if (lastBackupAt === null) {
    return 'No backup yet';
  }
  const date = toDateKey(Date.parse(lastBackupAt));
  return `Last backup: ${formatRelativeDate(date, todayKey, 'D MMM YYYY')}`;
}

export function DataSection() {
  const { dialogs } = useServices();
  const { deleteAllData } = useActions();
  const lastBackupLabel = useAppStore(selectLastBackupLabel);
  const deletion = useDataAction(deleteAllData);

  async function confirmDeletion() {
    if (await dialogs.confirm(DELETE_DIALOG)) {
      await deletion.runAction();
    }
  }

  return (
    <Section title="Your data">
      <ListGroup>
        <ListRow
          icon="download"
          title="Save a backup"
          subtitle={lastBackupLabel}
          onPress={() => router.navigate('/settings/backup')}
        />
        <ListRow
          icon="history"
          title="Restore a backup"
          onPress={() => router.navigate('/restore')}
        />
        <ListRow
          icon="file-spreadsheet"
          title="Export history"
          value="CSV"
          onPress={() => router.navigate('/settings/export')}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title={deletion.isRunning ? 'Deleting…' : 'Delete all data'}
          chevron={false}
          disabled={deletion.isRunning}
          onPress={confirmDeletion}
        />
      </ListGroup>
      {deletion.hasFailed && <FieldError message="Your data could not be deleted. Try again." />}
    </Section>
  );
}
