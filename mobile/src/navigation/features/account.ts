// Accounts and backup.
import { AccountScreen } from '../../screens/AccountScreen';
import { onOwnerChange } from '../../services/account/signedInUser';
import { loadRecoveryCode } from '../../services/account/signIn';
import { keepBackedUp } from '../../services/backup/backUp';
import { attempt } from '../../services/prompts';
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    Account: undefined;
  }
}

export const accountFeature: AppFeature = {
  screens: { Account: () => AccountScreen },
  start() {
    keepBackedUp();
    onOwnerChange(() => void attempt(loadRecoveryCode));
    return loadRecoveryCode();
  },
};
