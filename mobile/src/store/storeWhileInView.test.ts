import { observable } from '../services/observable';
import { mirror } from './appStore';
import { storeWhileInView } from './storeWhileInView';

test('a screen hears nothing while out of view, and catches up on its return', async () => {
  const [steps, focused] = [observable(0), observable(true)];
  const selectSteps = mirror('steps', steps);
  const store = storeWhileInView({
    isFocused: focused.get,
    addListener: (_event, listener) => focused.subscribe(now => now && listener()),
  });
  const heard = [];
  store.subscribe(() => heard.push(selectSteps(store.getState())));

  steps.set(1);
  focused.set(false);
  steps.set(2);
  steps.set(3);
  expect(selectSteps(store.getState())).toBe(1);
  focused.set(true);
  await new Promise(resolve => setTimeout(resolve));
  expect(heard).toEqual([1, 3]);
});
