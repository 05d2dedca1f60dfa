// Starts the whole app on the fake phone, through its real entry point.
import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { phone } from './phone';

let provideApp;
AppRegistry.registerComponent = (_name, provider) => (provideApp = provider);

/** Starts the app as the system does for a background task. */
export async function launchWithNoScreen() {
  require('../index');
  await phone.settle();
}

/** Resolves once the app has nothing more to load. After `phone.kill()` it is a relaunch. */
export async function launchApp() {
  await launchWithNoScreen();
  const App = provideApp();
  render(<App />);
  await phone.settle();
}
