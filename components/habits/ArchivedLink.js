import { useRouter } from 'expo-router';
import { useAppStore } from '../../context/StoreContext';
import { listArchivedHabits } from '../../domain/habits/habitList';
import { formatCount } from '../../utils/format';
import { ListGroup, ListRow } from '../ui';

/** Renders nothing without archived habits. */
export function ArchivedLink() {
  const router = useRouter();
  const archivedCount = useAppStore((state) => listArchivedHabits(state.habits).length);

  if (archivedCount === 0) {
    return null;
  }

  return (
    <ListGroup>
      <ListRow
        icon="archive"
        title="Archived"
        aria-label={`Archived, ${formatCount(archivedCount, 'habit')}`}
        value={archivedCount}
        onPress={() => router.navigate('/archived')}
      />
    </ListGroup>
  );
}
