import { BottomTabBar } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design';
import { SaveFailedBanner } from '../shared/SaveFailedBanner';
import { contentColumnStyle } from '../ui';

/** The router's tab bar, below the notice of a failed save, which concerns every tab. */
export function TabBar(tabBarProps) {
  return (
    <>
      <View style={contentColumnStyle}>
        <SaveFailedBanner style={styles.banner} />
      </View>
      <BottomTabBar {...tabBarProps} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: spacing.sm },
});
