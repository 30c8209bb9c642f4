import { Tabs } from 'expo-router/js-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UndoSnackbar } from '../../components/shared/UndoSnackbar';
import { TabBar } from '../../components/shell/TabBar';
import { TabsTapGuard } from '../../components/shell/TabsTapGuard';
import { BreakPromptSheet } from '../../components/today/sheets/BreakPromptSheet';
import { Icon, Text } from '../../components/ui';
import { fontFamilies, sizes, spacing } from '../../design';
import { useNotificationNavigation } from '../../hooks/useNotificationNavigation';
import { usePhaseAnnouncements } from '../../hooks/usePhaseAnnouncements';

function createTabOptions(title, icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarButtonTestID: `${title} tab`,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={24} tone={focused ? 'primary' : 'muted'} />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant="tab"
        tone={focused ? 'primary' : 'muted'}
        numberOfLines={1}
        style={focused && styles.focusedLabel}
      >
        {title}
      </Text>
    ),
  };
}

export default function TabsLayout() {
  const insets = useSafeAreaInsets();
  useNotificationNavigation();
  usePhaseAnnouncements();

  return (
    <>
      <Tabs
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
        screenOptions={{
          headerShown: false,
          freezeOnBlur: true,
          tabBarLabelPosition: 'below-icon',
          tabBarStyle: [styles.tabBar, { height: sizes.tabBar + insets.bottom }],
        }}
      >
        <Tabs.Screen name="index" options={createTabOptions('Today', 'timer')} />
        <Tabs.Screen name="habits" options={createTabOptions('Habits', 'sprout')} />
        <Tabs.Screen name="stats" options={createTabOptions('Stats', 'chart')} />
        <Tabs.Screen name="settings" options={createTabOptions('Settings', 'settings')} />
      </Tabs>
      <TabsTapGuard />
      <BreakPromptSheet />
      <UndoSnackbar />
    </>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: spacing.xxs, elevation: 0 },
  focusedLabel: { fontFamily: fontFamilies.bold },
});
