import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { summarizeDay } from '../../../domain/stats/dailySummaries';
import { hasSessionEnded, listSessions } from '../../../domain/timer/sessions';
import { getRecordedWindow } from '../../../domain/timer/timeline';
import { formatDuration } from '../../../utils/format';
import { TimelineCard } from '../../shared/TimelineCard';
import { EmptyState, ListGroup, Section } from '../../ui';
import { DayTotals } from '../DayTotals';
import { CorrectionSheet } from '../sheets/CorrectionSheet';
import { listFinishedSessions } from './listFinishedSessions';
import { ManualCompletionRow } from './ManualCompletionRow';
import { SessionRow } from './SessionRow';

function CorrectableSessions({ day, sessions }) {
  const [selectedId, setSelectedId] = useState(null);
  const selectedIndex = sessions.findIndex((session) => session.id === selectedId);

  return (
    <Section title="Sessions">
      <ListGroup>
        {sessions.map((session) => (
          <SessionRow
            key={session.id}
            date={day.date}
            {...session}
            onCorrect={hasSessionEnded(session) ? setSelectedId : undefined}
          />
        ))}
      </ListGroup>
      {selectedIndex >= 0 && (
        <CorrectionSheet
          date={day.date}
          session={sessions[selectedIndex]}
          laterSessionCount={listSessions(day.phases).length - selectedIndex - 1}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Section>
  );
}

/** Every record of one date, in chronological order, with its corrections. */
export function DayRecords({ day }) {
  const sessions = listFinishedSessions(day);

  if (sessions.length === 0 && day.manualCompletions.length === 0) {
    return (
      <EmptyState
        icon="calendar-days"
        tone="secondary"
        title="Nothing on this day"
        message="Finished sessions and completed habits appear here."
        style={styles.empty}
      />
    );
  }

  return (
    <>
      <DayTotals day={day} />
      {sessions.length > 0 && (
        <>
          <TimelineCard
            title={`${formatDuration(summarizeDay(day).focusMs)} of focus`}
            phases={day.phases}
            dayWindow={getRecordedWindow(day.phases)}
          />
          <CorrectableSessions day={day} sessions={sessions} />
        </>
      )}
      {day.manualCompletions.length > 0 && (
        <Section title="Other completions">
          <ListGroup>
            {day.manualCompletions.map((completion) => (
              <ManualCompletionRow key={completion.habitId} completion={completion} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { marginVertical: 'auto' },
});
