import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design';
import { IconButton, Text } from '../ui';
import { RowCard } from './RowCard';

/** The visible alternative to dragging. */
export const ReorderRow = memo(function ReorderRow({ habit, index, isLast, onMove }) {
  return (
    <RowCard habit={habit}>
      <Text variant="bodyStrong" align="left" style={styles.name}>
        {habit.name}
      </Text>
      <View style={styles.buttons}>
        <IconButton
          icon="chevron-up"
          label={`Move ${habit.name} up`}
          disabled={index === 0}
          onPress={() => onMove({ from: index, to: index - 1 })}
        />
        <IconButton
          icon="chevron-down"
          label={`Move ${habit.name} down`}
          disabled={isLast}
          onPress={() => onMove({ from: index, to: index + 1 })}
        />
      </View>
    </RowCard>
  );
});

const styles = StyleSheet.create({
  name: { flex: 1, minWidth: 0, paddingVertical: spacing.md },
  buttons: { flexDirection: 'row', gap: 6 },
});
