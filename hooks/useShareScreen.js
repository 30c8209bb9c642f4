import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useGoBack } from './useGoBack';
import { useStatistics } from './useStatistics';

const CAPTURE_FAILURE = { title: 'The image could not be made', message: 'Nothing was shared.' };
const SHARE_FAILURE = { title: 'The share sheet did not open', message: 'Nothing was shared.' };
const UNAVAILABLE_FAILURE = {
  title: 'Sharing is not available',
  message: 'You can take a screenshot of the card instead.',
};

function describeFailure(error, imageUri) {
  if (imageUri === null) {
    return CAPTURE_FAILURE;
  }
  return error.code === 'SHARING_UNAVAILABLE' ? UNAVAILABLE_FAILURE : SHARE_FAILURE;
}

export function useShareScreen() {
  const close = useGoBack('/stats');
  const { sharing, deviceSettings } = useServices();
  const { source, statistics } = useStatistics(useLocalSearchParams());
  const cardRef = useRef(null);
  const [isSharing, setIsSharing] = useState(false);
  const [failure, setFailure] = useState(null);

  async function shareCard() {
    setIsSharing(true);
    setFailure(null);
    let imageUri = null;
    try {
      imageUri = await sharing.captureCard(cardRef);
      // The user may close the screen during the capture.
      if (cardRef.current !== null) {
        await sharing.shareImage(imageUri);
      }
    } catch (error) {
      const nextFailure = describeFailure(error, imageUri);
      setFailure(nextFailure);
      deviceSettings.announce(nextFailure.title);
    } finally {
      setIsSharing(false);
    }
  }

  return {
    statistics,
    todayKey: source.todayKey,
    cardRef,
    isSharing,
    failure,
    shareCard,
    close,
  };
}
