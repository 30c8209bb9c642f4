import { useLocalSearchParams } from 'expo-router';
import { HabitEditor } from '../../../components/habitEditor/HabitEditor';
import { HabitNotFound } from '../../../components/shared/HabitNotFound';
import { useHabit } from '../../../hooks/useHabit';

export default function EditHabitRoute() {
  const { id } = useLocalSearchParams();
  const habit = useHabit(id);

  return habit ? <HabitEditor key={habit.id} habit={habit} /> : <HabitNotFound />;
}
