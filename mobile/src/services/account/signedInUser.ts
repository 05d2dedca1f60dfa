// Who is signed in. It is stored, so that a launch with no screen or no signal knows too.
import type { User } from '@guide/core/model';
import { persisted } from '../persisted';

export const signedInUser = persisted<User | null>('signedInUser', null);

/** The address of an account whose sign-in the server ended, until someone signs in again. */
export const lapsedEmail = persisted<string | null>('lapsedEmail', null);

/** The signed-in account, which owns whatever is made from now on. */
export const currentOwnerId = () => signedInUser.get()?.id ?? null;

/** Calls back on each sign-in and sign-out. */
export function onOwnerChange(listener: () => void): () => void {
  let ownerId = currentOwnerId();
  return signedInUser.subscribe(() => {
    if (ownerId === currentOwnerId()) return;
    ownerId = currentOwnerId();
    listener();
  });
}
