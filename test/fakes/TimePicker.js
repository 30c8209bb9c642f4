import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { TIME_OF_DAY_PATTERN } from '../../constants/time';

/** Takes "HH:mm" as text. Like a native picker, it never confirms an invalid time. */
export function FakeTimePicker({ value, colorScheme, Dialog, onConfirm, onCancel }) {
  const [text, setText] = useState(value);

  function confirmValidTime() {
    if (TIME_OF_DAY_PATTERN.test(text)) onConfirm(text);
  }

  return (
    <Dialog onConfirm={confirmValidTime} onCancel={onCancel}>
      <TextInput
        aria-label="Time"
        autoFocus
        selectTextOnFocus
        maxLength={5}
        value={text}
        onChangeText={setText}
        onSubmitEditing={confirmValidTime}
        style={[styles.input, { color: colorScheme === 'dark' ? 'white' : 'black' }]}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  input: { alignSelf: 'center', width: 160, minHeight: 64, fontSize: 36, textAlign: 'center' },
});
