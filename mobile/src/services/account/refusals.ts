// The server's refusals about accounts, backup and groups, in the visitor's language.
import { GROUP_MEMBERS_MAX } from '@guide/core/model';
import { t } from '../../i18n';
import { account } from '../../i18n/strings/account';
import { describeError, VisitorError } from '../prompts';
import { refusalOf } from '../serverClient';

const isWorded = (code = ''): code is keyof typeof account.refusals => Object.keys(account.refusals).includes(code);

export function describeRefusal(error: unknown): string {
  const code = refusalOf(error)?.code;
  return isWorded(code) ? t(`account.refusals.${code}`, { limit: GROUP_MEMBERS_MAX }) : describeError(error);
}

/** For `.catch`, on a request whose failure a button will show. */
export const throwInWords = (error: unknown): never => {
  throw new VisitorError(describeRefusal(error));
};
