import { SharePreview } from '../components/share/SharePreview';
import { Banner, Button, Screen, ScreenHeader } from '../components/ui';
import { useShareScreen } from '../hooks/useShareScreen';

export default function ShareScreen() {
  const { statistics, todayKey, cardRef, isSharing, errorMessage, shareCard, close } =
    useShareScreen();

  const footer = (
    <>
      {errorMessage && <Banner tone="danger" title={errorMessage} />}
      <Button
        icon={errorMessage ? 'rotate-ccw' : 'share'}
        label={errorMessage ? 'Retry' : 'Share'}
        busy={isSharing}
        disabled={statistics === null}
        onPress={shareCard}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Share" onClose={close} />} footer={footer}>
      <SharePreview statistics={statistics} todayKey={todayKey} cardRef={cardRef} />
    </Screen>
  );
}
