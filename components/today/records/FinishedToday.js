import { router } from 'expo-router';
import { summarizeDay } from '../../../domain/stats/dailySummaries';
import { formatCount, formatDuration } from '../../../utils/format';
import { ListGroup, ListRow, Section } from '../../ui';
import { listFinishedSessions } from './listFinishedSessions';
import { ManualCompletionRow } from './ManualCompletionRow';
import { SessionRow } from './SessionRow';

/** Today's records, latest session first. */
export function FinishedToday({ day }) {
  const sessions = listFinishedSessions(day).reverse();

  if (sessions.length === 0 && day.manualCompletions.length === 0) {
    return null;
  }

  const { sessionCount, focusMs } = summarizeDay(day);
  const totals = `${formatCount(sessionCount, 'session')} · ${formatDuration(focusMs)}`;
  return (
    <Section title="Finished today" detail={sessions.length > 0 && totals}>
      <ListGroup>
        {sessions.map((session) => (
          <SessionRow key={session.id} date={day.date} {...session} />
        ))}
        {day.manualCompletions.map((completion) => (
          <ManualCompletionRow key={completion.habitId} completion={completion} />
        ))}
        {sessions.length > 0 && (
          <ListRow
            icon="pencil"
            title="Correct this day"
            onPress={() => router.navigate(`/day/${day.date}`)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
