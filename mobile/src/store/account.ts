// The signed-in account and its backup.
import { signedInUser } from '../services/account/signedInUser';
import { mirror } from './appStore';

export const selectSignedInUser = mirror('signedInUser', signedInUser);
