import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

// The picker edits a Date. In UTC every time of day exists and converts without an offset.
const PICKER_OPTIONS = { mode: 'time', timeZoneName: 'UTC' };

function toPickerDate(timeOfDay) {
  return new Date(`2020-01-01T${timeOfDay}:00Z`);
}

function toTimeOfDay(pickerDate) {
  return pickerDate.toISOString().slice(11, 16);
}

/** The wheel follows the device's 12- or 24-hour setting by itself. */
function IosTimePicker({ value, colorScheme, Dialog, onConfirm, onCancel }) {
  const [draftValue, setDraftValue] = useState(value);

  return (
    <Dialog onConfirm={() => onConfirm(draftValue)} onCancel={onCancel}>
      <DateTimePicker
        {...PICKER_OPTIONS}
        display="spinner"
        themeVariant={colorScheme}
        value={toPickerDate(draftValue)}
        onValueChange={(event, date) => setDraftValue(toTimeOfDay(date))}
        style={styles.wheel}
      />
    </Dialog>
  );
}

// The library's Android component reopens the dialog, losing the selection, whenever a callback
// prop changes. The imperative API opens it once.
function AndroidTimePicker({ value, uses24HourClock, onConfirm, onCancel }) {
  const confirmDate = useEffectEvent((date) => onConfirm(toTimeOfDay(date)));
  const cancel = useEffectEvent(() => onCancel());

  useEffect(() => {
    let isMounted = true;
    // dismiss() below also triggers onDismiss.
    const cancelIfMounted = () => isMounted && cancel();
    DateTimePickerAndroid.open({
      ...PICKER_OPTIONS,
      value: toPickerDate(value),
      is24Hour: uses24HourClock,
      onValueChange: (event, date) => confirmDate(date),
      onDismiss: cancelIfMounted,
      onError: cancelIfMounted,
    });
    return () => {
      isMounted = false;
      DateTimePickerAndroid.dismiss(PICKER_OPTIONS.mode);
    };
  }, [value, uses24HourClock]);

  return null;
}

/** Open while mounted. value and the argument of onConfirm are "HH:mm". */
export const TimePicker = Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker;

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
