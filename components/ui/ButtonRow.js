import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design';

/** Buttons side by side that wrap when narrow. weights[index] is a button's share of free width. */
export function ButtonRow({ weights = [], children }) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child, index) =>
          child && <View style={[styles.cell, { flexGrow: weights[index] ?? 1 }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { maxWidth: '100%' },
});
