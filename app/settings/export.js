import { SaveFileScreen } from '../../components/backup/SaveFileScreen';
import { useActions } from '../../context/StoreContext';

const INTRO_STATUS = {
  icon: 'file-spreadsheet',
  tone: 'longBreak',
  title: 'Your history, row by row',
  message: 'A CSV file for Excel, Numbers or Sheets. It is not a backup and cannot be restored.',
};

const SAVED_STATUS = { title: 'History exported', message: 'Open it in any spreadsheet app.' };

const CONTENTS = [
  { icon: 'timer', title: 'Every session and break', subtitle: 'Date, local times and outcome' },
  { icon: 'sprout', title: 'The habits you did', subtitle: 'Name, category and result' },
];

export default function ExportRoute() {
  const { exportHistory } = useActions();

  return (
    <SaveFileScreen
      title="Export history"
      introStatus={INTRO_STATUS}
      savedStatus={SAVED_STATUS}
      contents={CONTENTS}
      saveAction={exportHistory}
    />
  );
}
