import { StyleSheet, View } from 'react-native';
import { Chip, Section } from '../../components/ui';
import { DEFAULT_SETTINGS } from '../../constants/settings';
import { spacing } from '../../design';
import { toDateKey } from '../../utils/dateKeys';
import { openPreview } from '../previewOptions';

const FIXTURE_LABELS = {
  sample: 'Sample',
  'one-year': 'One year',
  'ten-years': 'Ten years',
  irregular: 'Irregular',
};

function openFixture(fixture) {
  openPreview({ fixture, time: `${toDateKey(Date.now())}T${DEFAULT_SETTINGS.startTime}` });
}

function simulateFreshInstall() {
  localStorage.clear();
  sessionStorage.clear();
  openPreview({});
}

export function DataSection({ fixture }) {
  return (
    <Section
      title="Data"
      detail={fixture ? 'In memory, until you reload' : 'Saved in this browser'}
    >
      <View style={styles.chips}>
        <Chip label="My data" selected={fixture === null} onPress={() => openPreview({})} />
        {Object.entries(FIXTURE_LABELS).map(([name, label]) => (
          <Chip
            key={name}
            label={label}
            selected={fixture === name}
            onPress={() => openFixture(name)}
          />
        ))}
        <Chip label="Erase my data" icon="rotate-ccw" onPress={simulateFreshInstall} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
