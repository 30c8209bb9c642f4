import { useAppStore } from '../../context/StoreContext';
import { toDateKey } from '../../utils/dateKeys';
import { formatCount, formatDate, formatNumber, formatTime } from '../../utils/format';
import { ListGroup, ListRow } from '../ui';

const DATE_PATTERN = 'D MMM YYYY';

function formatDateRange({ firstDate, lastDate }) {
  return [...new Set([firstDate, lastDate])]
    .map((date) => formatDate(date, DATE_PATTERN))
    .join(' – ');
}

/** preview is that of a pickBackup result. */
export function BackupSummary({ preview }) {
  const uses24HourClock = useAppStore((state) => state.devicePreferences.uses24HourClock);
  const { createdAt, habitCount, dayCount } = preview;
  const createdDate = formatDate(toDateKey(Date.parse(createdAt)), DATE_PATTERN);

  return (
    <ListGroup>
      <ListRow
        icon="clock"
        title="Saved"
        subtitle={`At ${formatTime(createdAt, uses24HourClock)}`}
        value={createdDate}
      />
      <ListRow icon="sprout" title="Habits" value={formatNumber(habitCount)} />
      <ListRow
        icon="calendar-days"
        title="History"
        subtitle={dayCount > 0 && formatDateRange(preview)}
        value={formatCount(dayCount, 'day')}
      />
    </ListGroup>
  );
}
