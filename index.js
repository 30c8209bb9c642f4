import { registerRootComponent } from 'expo';

import { AppRoot } from './AppRoot';
import { createDeviceServices } from './services/createDeviceServices';

const services = createDeviceServices();

function DeviceApp() {
  return <AppRoot services={services} />;
}

registerRootComponent(DeviceApp);
