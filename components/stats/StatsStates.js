import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../design';
import { Button, Card, EmptyState, TileGrid, useTileStyle } from '../ui';

const TILE_KEYS = ['focus', 'sessions', 'completions', 'streak'];

/** The outline of the loaded screen, so that the content appears without a jump. */
export function StatsLoadingState() {
  const { colors } = useTheme();
  const tileStyle = useTileStyle();

  return (
    <View accessible role="progressbar" aria-label="Loading your stats" style={styles.skeleton}>
      <Card style={styles.rangeSkeleton} />
      <Card style={styles.filterSkeleton} />
      <TileGrid>
        {TILE_KEYS.map((key) => (
          <Card key={key} style={[tileStyle, styles.tileSkeleton]} />
        ))}
      </TileGrid>
      <Card style={styles.chartSkeleton}>
        <ActivityIndicator aria-hidden color={colors.textMuted} />
      </Card>
    </View>
  );
}

export function StatsEmptyState({ onOpenToday }) {
  return (
    <EmptyState
      icon="chart"
      tone="focus"
      title="Finish a session to see stats"
      message="Your focus time, habits and streaks will appear here."
      style={styles.empty}
    >
      <Button label="Go to Today" onPress={onOpenToday} />
    </EmptyState>
  );
}

export function NoMatchState({ onClearFilters }) {
  return (
    <Card>
      <EmptyState
        icon="chart"
        tone="secondary"
        title="Nothing matches these filters"
        message="Try a longer range or another habit."
        style={styles.noMatch}
      >
        <Button variant="secondary" label="Clear filters" onPress={onClearFilters} />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  rangeSkeleton: { height: 46, borderRadius: radii.input },
  filterSkeleton: { width: '70%', height: 36 },
  tileSkeleton: { height: 101 },
  chartSkeleton: { height: 268, justifyContent: 'center' },
  empty: { marginVertical: 'auto' },
  noMatch: { paddingTop: spacing.sm, paddingBottom: 0 },
});
