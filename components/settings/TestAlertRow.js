import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../constants/time';
import { useServices } from '../../context/ServicesContext';
import { useActions } from '../../context/StoreContext';
import { ListRow } from '../ui';

const CONFIRMATION = 'On its way. Lock your phone now.';
const CONFIRMATION_DURATION_MS = 6 * SECOND_MS;

export function TestAlertRow() {
  const { deviceSettings } = useServices();
  const { sendTestAlert } = useActions();
  const [isSent, setIsSent] = useState(false);

  useEffect(() => {
    if (!isSent) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsSent(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isSent]);

  function handlePress() {
    sendTestAlert();
    setIsSent(true);
    deviceSettings.announce(CONFIRMATION);
  }

  return (
    <ListRow
      icon={isSent ? 'check' : 'bell-ring'}
      tone={isSent ? 'success' : undefined}
      title="Send a test alert"
      subtitle={isSent ? CONFIRMATION : 'Arrives after a few seconds'}
      chevron={false}
      onPress={handlePress}
    />
  );
}
