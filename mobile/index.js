// The phones' entry point. Metro loads a named import only when it is first used, so App is not loaded without a screen.
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import './src/services/backgroundTasks';

AppRegistry.registerComponent(name, () => App);
