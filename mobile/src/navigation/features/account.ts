// Accounts and backup.
import { onOwnerChange } from '../../services/account/signedInUser';
import { loadRecoveryCode } from '../../services/account/signIn';
import { keepBackedUp } from '../../services/backup/backUp';
import { attempt } from '../../services/prompts';
import type { AppFeature } from '../feature';
import { onDemand } from '../onDemand';

declare global {
  interface AppRoutes {
    Account: undefined;
  }
}

export const accountFeature: AppFeature = {
  screens: { Account: onDemand(async () => (await import('../../screens/AccountScreen')).AccountScreen) },
  start() {
    keepBackedUp();
    onOwnerChange(() => void attempt(loadRecoveryCode));
    return loadRecoveryCode();
  },
};
