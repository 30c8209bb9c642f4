import { useServices } from '../../context/ServicesContext';
import { useActions, useAppStore } from '../../context/StoreContext';
import { isWaitingForFocus } from '../../domain/timer/openRun';
import { Button, ButtonRow } from '../ui';

export function TimerControls() {
  const { dialogs } = useServices();
  const actions = useActions();
  const isPaused = useAppStore((state) => state.timer?.paused);
  const isWaiting = useAppStore(isWaitingForFocus);

  async function confirmEndDay() {
    const isConfirmed = await dialogs.confirm({
      title: 'End your day?',
      message: 'The timer and its alerts stop. The time you have focused is kept.',
      confirmLabel: 'End day',
      cancelLabel: 'Keep going',
      destructive: true,
    });
    if (isConfirmed) {
      actions.endDay();
    }
  }

  const endDayButton = <Button label="End day" variant="secondary" onPress={confirmEndDay} />;

  if (isWaiting) {
    return (
      <ButtonRow weights={[4, 1]}>
        <Button label="Start focus" icon="play" onPress={actions.startFocus} />
        {endDayButton}
      </ButtonRow>
    );
  }

  return (
    <ButtonRow weights={[4, 1, 1]}>
      {isPaused ? (
        <Button label="Resume" icon="play" onPress={actions.resumeTimer} />
      ) : (
        <Button label="Pause" icon="pause" onPress={actions.pauseTimer} />
      )}
      <Button label="Skip" icon="skip-forward" variant="secondary" onPress={actions.skipPhase} />
      {endDayButton}
    </ButtonRow>
  );
}
