import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';

/** Speaks each new non-empty text through the screen reader. VoiceOver ignores aria-live. */
export function useAnnouncement(text) {
  const { deviceSettings } = useServices();

  useEffect(() => {
    if (text) {
      deviceSettings.announce(text);
    }
  }, [deviceSettings, text]);
}
