import { useActions } from '../../context/StoreContext';
import { summarizeDay } from '../../domain/stats/dailySummaries';
import { formatDuration } from '../../utils/format';
import { Button, Text } from '../ui';
import { DayTotals } from './DayTotals';
import { NextStartCard } from './NextStartCard';
import { ProgressRing } from './ProgressRing';
import { RemainingTimeCard } from './RemainingTimeCard';

export function FinishedDay({ day, canStartAgain }) {
  const { startDay } = useActions();

  return (
    <>
      <ProgressRing tone="success" fraction={1} label="Day done" caption="of focus today">
        <Text variant="hero">{formatDuration(summarizeDay(day).focusMs)}</Text>
      </ProgressRing>
      {canStartAgain && <Button label="Start again" icon="play" onPress={startDay} />}
      <DayTotals day={day} />
      {canStartAgain ? <RemainingTimeCard day={day} /> : <NextStartCard finishedDay={day} />}
    </>
  );
}
