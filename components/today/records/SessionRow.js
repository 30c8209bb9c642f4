import { memo } from 'react';
import { MINUTE_MS } from '../../../constants/time';
import { PHASE_LABELS, PHASE_TONES } from '../../../constants/timer';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { formatDuration } from '../../../utils/format';
import { IconButton, ListRow, Text } from '../../ui';
import { AnswerChip } from './AnswerChip';

function BreakSummary({ date, phase }) {
  return phase.habitId === null ? (
    <Text variant="label" tone={PHASE_TONES[phase.kind]}>
      {PHASE_LABELS[phase.kind]}
    </Text>
  ) : (
    <AnswerChip date={date} phase={phase} />
  );
}

/** onCorrect(id) adds the button that opens the corrections. */
export const SessionRow = memo(function SessionRow({
  date,
  id,
  title,
  focus,
  breakPhase,
  onCorrect,
}) {
  const formatTime = useTimeFormat();
  const { startedAt, endsAt, pausedMs } = focus ?? breakPhase;
  const pauseLine = pausedMs >= MINUTE_MS ? `\nPaused for ${formatDuration(pausedMs)}` : '';

  return (
    <ListRow
      title={title}
      titleVariant="bodyStrong"
      subtitle={`${formatTime(startedAt)} – ${formatTime(endsAt)}${pauseLine}`}
      trailing={breakPhase && <BreakSummary date={date} phase={breakPhase} />}
      accessory={
        onCorrect && (
          <IconButton
            icon="ellipsis"
            variant="plain"
            label={`Correct the ${formatTime(startedAt)} session`}
            onPress={() => onCorrect(id)}
            style={{ marginHorizontal: -10 }}
          />
        )
      }
    />
  );
});
