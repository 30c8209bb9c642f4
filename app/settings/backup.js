import { SaveFileScreen } from '../../components/backup/SaveFileScreen';
import { useActions } from '../../context/StoreContext';

const INTRO_STATUS = {
  icon: 'download',
  tone: 'longBreak',
  title: 'Keep a copy of everything',
  message: 'Your data lives only on this phone. A backup brings it back, here or on a new one.',
};

const SAVED_STATUS = {
  title: 'Backup saved',
  message: 'Keep a copy somewhere other than this phone, in case you lose it.',
};

const CONTENTS = [
  { icon: 'sprout', title: 'Your habits', subtitle: 'Names, notes, categories and reminders' },
  { icon: 'history', title: 'Your history', subtitle: 'Every session, break and habit done' },
  { icon: 'settings', title: 'Your settings', subtitle: 'Working day, timer and alerts' },
];

export default function BackupRoute() {
  const { saveBackup } = useActions();

  return (
    <SaveFileScreen
      title="Save a backup"
      introStatus={INTRO_STATUS}
      savedStatus={SAVED_STATUS}
      contents={CONTENTS}
      saveAction={saveBackup}
    />
  );
}
