import { useAppStore } from '../../context/StoreContext';
import { getCurrentShortBreak } from '../../domain/habits/breakHabit';
import { BreakHabitCard } from './BreakHabitCard';
import { Countdown } from './Countdown';
import { TimerControls } from './TimerControls';
import { UpNextCard } from './UpNextCard';

export function ActiveRun({ day }) {
  const shortBreak = useAppStore(getCurrentShortBreak);

  return (
    <>
      <Countdown />
      <TimerControls />
      {shortBreak && <BreakHabitCard key={shortBreak.id} date={day.date} phase={shortBreak} />}
      <UpNextCard day={day} />
    </>
  );
}
