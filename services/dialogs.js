import { Alert } from 'react-native';

function confirm({ title, message, confirmLabel, cancelLabel = 'Cancel', destructive = false }) {
  return new Promise((resolve) => {
    const buttons = [
      { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
      {
        text: confirmLabel,
        style: destructive ? 'destructive' : 'default',
        onPress: () => resolve(true),
      },
    ];
    // On Android, the back button and a tap outside the dialog call onDismiss and no onPress.
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
  });
}

export function createDialogs() {
  return { confirm };
}
