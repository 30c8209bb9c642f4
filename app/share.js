import { SharePreview } from '../components/share/SharePreview';
import { Banner, Button, Screen, ScreenHeader } from '../components/ui';
import { useShareScreen } from '../hooks/useShareScreen';

export default function ShareScreen() {
  const { statistics, todayKey, cardRef, isSharing, failure, shareCard, close } = useShareScreen();

  const footer = (
    <>
      {failure && <Banner tone="danger" title={failure.title} message={failure.message} />}
      <Button
        icon={failure ? 'rotate-ccw' : 'share'}
        label={failure ? 'Retry' : 'Share'}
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
