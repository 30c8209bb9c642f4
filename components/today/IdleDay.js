import { useActions, useAppStore } from '../../context/StoreContext';
import { getWeekday } from '../../utils/dateKeys';
import { Button } from '../ui';
import { Countdown } from './Countdown';
import { RemainingTimeCard } from './RemainingTimeCard';

/** Today inside the window, before the first run. */
export function IdleDay({ day }) {
  const { startDay } = useActions();
  const isWorkingDay = useAppStore(({ settings }) =>
    settings.workingDays.includes(getWeekday(day.date)),
  );

  return (
    <>
      <Countdown idleCaption={isWorkingDay ? 'Ready when you are' : 'Day off. Start if you like'} />
      <Button label="Start day" icon="play" onPress={startDay} />
      <RemainingTimeCard day={day} />
    </>
  );
}
