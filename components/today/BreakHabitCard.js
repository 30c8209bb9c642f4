import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { HabitResult } from '../../constants/timer';
import { useActions, useAppStore } from '../../context/StoreContext';
import { durationsMs, spacing } from '../../design';
import { createBreakReference } from '../../domain/habits/breakHabit';
import { getHabitOrDeleted } from '../../domain/habits/habitList';
import { Button, ButtonRow, Card, DoubleTapGuard, Text } from '../ui';
import { AnswerChip } from './records/AnswerChip';
import { ChooseHabitSheet } from './sheets/ChooseHabitSheet';
import { TitledTile } from './TitledTile';

/** The habit of phase, the current short break. */
export function BreakHabitCard({ date, phase }) {
  const { answerBreak } = useActions();
  const habit = useAppStore((state) => getHabitOrDeleted(state.habits, phase.habitId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (phase.habitId === null) {
    return (
      <Card style={styles.card}>
        <Text tone="secondary">A short break has room for one small habit.</Text>
        <Button
          compact
          label="Add a habit"
          icon="plus"
          variant="secondary"
          onPress={() => router.navigate('/habit/new')}
        />
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <TitledTile emoji={habit.icon} color={habit.colour} caption="This break" title={habit.name} />
      {habit.note !== '' && <Text tone="secondary">{habit.note}</Text>}
      {phase.habitResult === HabitResult.NONE ? (
        <ButtonRow>
          <Button
            compact
            label="Change habit"
            variant="secondary"
            onPress={() => setIsSheetOpen(true)}
          />
          <Button
            compact
            label="Mark done"
            icon="check"
            onPress={() => answerBreak(createBreakReference(date, phase), HabitResult.DONE)}
          />
        </ButtonRow>
      ) : (
        <Animated.View entering={ZoomIn.duration(durationsMs.normal)}>
          <AnswerChip date={date} phase={phase} showsName={false} />
        </Animated.View>
      )}
      <DoubleTapGuard key={phase.habitResult} />
      {isSheetOpen && (
        <ChooseHabitSheet date={date} phase={phase} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
