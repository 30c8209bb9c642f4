import { StyleSheet } from 'react-native';
import { AboutSection } from '../../components/settings/AboutSection';
import { AlertsSection } from '../../components/settings/AlertsSection';
import { AppearanceSection } from '../../components/settings/AppearanceSection';
import { DataSection } from '../../components/settings/DataSection';
import { RemindersSection } from '../../components/settings/RemindersSection';
import { TimerSection } from '../../components/settings/TimerSection';
import { WorkingDaySection } from '../../components/settings/WorkingDaySection';
import { Deferred, Screen, ScreenHeader } from '../../components/ui';
import { spacing } from '../../design';

export default function SettingsRoute() {
  return (
    <Screen header={<ScreenHeader title="Settings" />} contentStyle={styles.content}>
      <WorkingDaySection />
      <TimerSection />
      <AlertsSection />
      <Deferred>
        <RemindersSection />
        <AppearanceSection />
        <DataSection />
        <AboutSection />
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
