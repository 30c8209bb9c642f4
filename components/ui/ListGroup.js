import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Card } from './Card';

export function Divider({ style }) {
  const { colors } = useTheme();

  return <View style={[styles.divider, { backgroundColor: colors.divider }, style]} />;
}

/** A card with a divider between each pair of children. */
export function ListGroup({ children, style, ...viewProps }) {
  return (
    <Card style={[styles.group, style]} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
  divider: { height: 1 },
});
