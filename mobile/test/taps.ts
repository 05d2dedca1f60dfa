// Pressing buttons on the fake phone, and waiting for what they start.
import { fireEvent, screen } from '@testing-library/react-native';
import { phone } from './phone';

/** Of several with one name, the last is in the sheet on top. */
export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
  // A tab opens on a timer, which settling does not wait for.
  if (role === 'tab') await screen.findAllByRole(role, { name, selected: true });
  await phone.settle();
}
