import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useGoBack } from './useGoBack';
import { useStatistics } from './useStatistics';

function describeFailure(error, imageUri) {
  if (imageUri === null) {
    return 'The image could not be made';
  }
  return error.code === 'SHARING_UNAVAILABLE'
    ? 'Sharing is not available'
    : 'The share sheet did not open';
}

export function useShareScreen() {
  const close = useGoBack('/stats');
  const { sharing, deviceSettings } = useServices();
  const { source, statistics } = useStatistics(useLocalSearchParams());
  const cardRef = useRef(null);
  const [isSharing, setIsSharing] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function shareCard() {
    setIsSharing(true);
    setErrorMessage(null);
    let imageUri = null;
    try {
      imageUri = await sharing.captureCard(cardRef);
      // The user may close the screen during the capture.
      if (cardRef.current !== null) {
        await sharing.shareImage(imageUri);
      }
    } catch (error) {
      const message = describeFailure(error, imageUri);
      setErrorMessage(message);
      deviceSettings.announce(message);
    } finally {
      setIsSharing(false);
    }
  }

  return {
    statistics,
    todayKey: source.todayKey,
    cardRef,
    isSharing,
    errorMessage,
    shareCard,
    close,
  };
}
