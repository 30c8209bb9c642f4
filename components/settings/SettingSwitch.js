import { useActions, useAppStore } from '../../context/StoreContext';
import { SwitchRow } from '../ui';

/** A row bound to the boolean setting named field. */
export function SettingSwitch({ field, ...rowProps }) {
  const value = useAppStore((state) => state.settings[field]);
  const { updateSettings } = useActions();

  return (
    <SwitchRow
      value={value}
      onChange={(nextValue) => updateSettings({ [field]: nextValue })}
      {...rowProps}
    />
  );
}
