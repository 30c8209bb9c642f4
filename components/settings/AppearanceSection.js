import { Appearance } from '../../constants/settings';
import { useActions, useAppStore } from '../../context/StoreContext';
import { Section, SegmentedControl } from '../ui';

const APPEARANCE_OPTIONS = [
  { value: Appearance.SYSTEM, label: 'System' },
  { value: Appearance.LIGHT, label: 'Light' },
  { value: Appearance.DARK, label: 'Dark' },
];

export function AppearanceSection() {
  const appearance = useAppStore((state) => state.settings.appearance);
  const { updateSettings } = useActions();

  return (
    <Section title="Appearance">
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(nextAppearance) => updateSettings({ appearance: nextAppearance })}
      />
    </Section>
  );
}
