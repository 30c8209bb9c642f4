import { registerRootComponent } from 'expo';
import { AppRoot } from '../AppRoot';
import { createPreviewServices } from './createPreviewServices';
import { simulateDisplay } from './display';
import { Preview } from './Preview';
import { readPreviewOptions } from './previewOptions';

const options = readPreviewOptions();
const services = createPreviewServices(options);
globalThis.previewServices = services;
simulateDisplay(options);

function PreviewRoot() {
  return (
    <Preview services={services} options={options}>
      <AppRoot services={services} />
    </Preview>
  );
}

registerRootComponent(PreviewRoot);
