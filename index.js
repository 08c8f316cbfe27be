// Defines crypto.getRandomValues, which uuid needs on Hermes.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { deviceServices } from './src/native/deviceServices';

function Root() {
  return <App services={deviceServices} />;
}

AppRegistry.registerComponent(appName, () => Root);
