import { HabitEditor } from '../../components/habitEditor/HabitEditor';

export default function NewHabitRoute() {
  return <HabitEditor habit={null} />;
}
