import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import App from '../src/App';
import { createAppServices } from '../src/createAppServices';
import { createBrowserPlatformServices } from './browser/createBrowserPlatformServices';
import { createPreviewHandle } from './browser/createPreviewHandle';

const platformServices = await createBrowserPlatformServices();
const services = createAppServices(platformServices);

function Root(): ReactElement {
  return <App services={services} />;
}

window.fondlyPreview = createPreviewHandle(services, platformServices);

AppRegistry.registerComponent(appName, () => Root);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
});
