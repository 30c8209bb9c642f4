import { useLocalSearchParams } from 'expo-router';
import { HabitHistory } from '../../../components/habitHistory/HabitHistory';
import { HabitNotFound } from '../../../components/shared/HabitNotFound';
import { useHabit } from '../../../hooks/useHabit';

export default function HabitHistoryRoute() {
  const { id, from } = useLocalSearchParams();
  const habit = useHabit(id);

  // A second editor above the first would leave the first with outdated values.
  return habit ? <HabitHistory habit={habit} canEdit={from !== 'editor'} /> : <HabitNotFound />;
}
