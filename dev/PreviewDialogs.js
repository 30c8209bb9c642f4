import { Dialog, Text } from '../components/ui';
import { radii } from '../design';
import { usePreviewStore } from './previewStore';
import { downloadFile } from './standIns/fileSystem';

function ConfirmationDialog({ message, close, ...dialogProps }) {
  return (
    <Dialog {...dialogProps} onConfirm={() => close(true)} onCancel={() => close(false)}>
      <Text tone="secondary">{message}</Text>
    </Dialog>
  );
}

function ShareDialog({ uri, close }) {
  function saveImage() {
    downloadFile(uri, 'interlude.png');
    close();
  }

  return (
    <Dialog title="Share sheet" confirmLabel="Save image" onConfirm={saveImage} onCancel={close}>
      <Text variant="label" tone="secondary">
        A phone offers this image to its other apps.
      </Text>
      <img src={uri} alt="Shared card" style={{ width: '100%', borderRadius: radii.tile }} />
    </Dialog>
  );
}

/** Stands in for the system's alert and share sheet. */
export function PreviewDialogs() {
  const { confirmation, sharedImage } = usePreviewStore();

  return (
    <>
      {confirmation && <ConfirmationDialog {...confirmation} />}
      {sharedImage && <ShareDialog {...sharedImage} />}
    </>
  );
}
