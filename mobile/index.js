// Hermes has no crypto.getRandomValues, so this import comes first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import App from './src/App';
import { createAppServices } from './src/createAppServices';
import { registerHeadlessRefresh } from './src/platform/native/backgroundRefresh';
import { createPlatformServices } from './src/platform/native/createPlatformServices';

// A background task loads this module without mounting App, so its handlers are registered here.
const platformServices = createPlatformServices();
const services = createAppServices(platformServices);

registerHeadlessRefresh(
  () => services.runBackgroundRefresh(),
  platformServices.crashReporter,
);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
