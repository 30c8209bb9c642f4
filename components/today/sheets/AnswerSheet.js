import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { HabitResult } from '../../../constants/timer';
import { useActions, useAppStore } from '../../../context/StoreContext';
import { useTheme } from '../../../context/ThemeContext';
import { durationsMs, radii, spacing } from '../../../design';
import { createBreakReference } from '../../../domain/habits/breakHabit';
import { getHabitOrDeleted } from '../../../domain/habits/habitList';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { Button, ButtonRow, EmojiTile, Icon, Sheet, Text } from '../../ui';
import { StreakHint } from './StreakHint';

const CHECK_DISPLAY_MS = 600;
const TILE_SIZE = 72;

function CheckAnimation({ onEnd }) {
  const { colors } = useTheme();
  const handleTimeout = useEffectEvent(onEnd);

  useEffect(() => {
    const timeoutId = setTimeout(() => handleTimeout(), CHECK_DISPLAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Animated.View
      entering={ZoomIn.duration(durationsMs.slow)}
      style={[styles.check, { backgroundColor: colors.success }]}
    >
      <Icon name="check" size={38} strokeWidth={3} tone="inverse" />
    </Animated.View>
  );
}

/** Asks "Done?" about phase. Done is stored at once; onClose follows after the check animation. */
export function AnswerSheet({ date, phase, onDone, onClose }) {
  const { answerBreak } = useActions();
  const formatTime = useTimeFormat();
  const habit = useAppStore((state) => getHabitOrDeleted(state.habits, phase.habitId));
  const [isDone, setIsDone] = useState(false);
  const breakReference = createBreakReference(date, phase);

  function answerDone() {
    setIsDone(true);
    onDone?.();
    answerBreak(breakReference, HabitResult.DONE);
  }

  function answerSkipped() {
    answerBreak(breakReference, HabitResult.SKIPPED);
    onClose();
  }

  const footer = (
    <ButtonRow weights={[1, 3]}>
      <Button label="Skipped" variant="secondary" onPress={answerSkipped} />
      <Button label="Done" icon="check" onPress={answerDone} />
    </ButtonRow>
  );

  return (
    <Sheet label="Done?" footer={footer} onClose={onClose}>
      <View style={styles.content}>
        {isDone ? (
          <CheckAnimation onEnd={onClose} />
        ) : (
          <EmojiTile emoji={habit.icon} color={habit.colour} size={TILE_SIZE} />
        )}
        <Text role="heading" aria-level={2} variant="title" style={styles.title}>
          Done?
        </Text>
        <Text tone="secondary" align="center">
          {habit.name} · {formatTime(phase.startedAt)} break
        </Text>
        <StreakHint date={date} habitId={habit.id} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingTop: spacing.md },
  title: { marginTop: spacing.md },
  check: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
