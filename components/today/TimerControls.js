import { useWindowDimensions, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useActions, useAppStore } from '../../context/StoreContext';
import { NARROW_WINDOW_WIDTH } from '../../design';
import { isWaitingForFocus } from '../../domain/timer/openRun';
import { Button, ButtonRow, DoubleTapGuard } from '../ui';

export function TimerControls() {
  const { dialogs } = useServices();
  const actions = useActions();
  const isPaused = useAppStore((state) => state.timer?.paused);
  const isWaiting = useAppStore(isWaitingForFocus);
  const hasIcons = useWindowDimensions().width >= NARROW_WINDOW_WIDTH;

  function getPrimaryAction() {
    if (isWaiting) {
      return { label: 'Start focus', icon: 'play', onPress: actions.startFocus };
    }
    return isPaused
      ? { label: 'Resume', icon: 'play', onPress: actions.resumeTimer }
      : { label: 'Pause', icon: 'pause', onPress: actions.pauseTimer };
  }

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

  const { icon, ...primaryAction } = getPrimaryAction();

  return (
    <View>
      <ButtonRow weights={[4, 1, 1]}>
        <Button icon={hasIcons && icon} {...primaryAction} />
        {!isWaiting && (
          <Button
            label="Skip"
            icon={hasIcons && 'skip-forward'}
            variant="secondary"
            onPress={actions.skipPhase}
          />
        )}
        <Button label="End day" variant="secondary" onPress={confirmEndDay} />
      </ButtonRow>
      <DoubleTapGuard key={`${isWaiting} ${isPaused}`} />
    </View>
  );
}
