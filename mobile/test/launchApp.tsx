// Starts the whole app on the fake phone.
import { render } from '@testing-library/react-native';
import { phone } from './phone';

/** Resolves once the app has nothing more to load. After `phone.kill()` it is a relaunch. */
export async function launchApp() {
  const { App } = require('../src/App');
  render(<App />);
  await phone.settle();
}
