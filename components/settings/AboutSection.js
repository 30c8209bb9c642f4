import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../design';
import { BrandMark, Card, Section, Text } from '../ui';

export function AboutSection() {
  const { deviceSettings } = useServices();

  return (
    <>
      <Section title="Privacy">
        <Card style={styles.privacy}>
          <Text variant="bodyStrong">Your data stays on this phone</Text>
          <Text variant="label" tone="secondary">
            Interlude has no account, collects nothing and never goes online. Only an image that you
            share or a file that you save leaves the app.
          </Text>
        </Card>
      </Section>
      <View style={styles.version}>
        <BrandMark size={28} />
        <Text variant="caption" tone="muted">
          Interlude {deviceSettings.getAppVersion()}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  privacy: { gap: spacing.xs },
  version: { alignItems: 'center', gap: spacing.sm },
});
