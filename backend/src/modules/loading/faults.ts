// A fault in an agency's file, worded for the person who has to mend it.
import { GuideError } from '../../errors';

export class InputFault extends Error {}

export const isInputFault = (error: unknown): error is Error =>
  error instanceof InputFault || (error instanceof GuideError && error.status < 500);

const placed = (where: string, error: unknown) =>
  isInputFault(error) ? new InputFault(`${where}: ${error.message}`) : error;

/** Puts the file or row in front of any fault that `work` finds. */
export function within<T>(where: string, work: () => T): T {
  try {
    return work();
  } catch (error) {
    throw placed(where, error);
  }
}

export const withinAsync = <T>(where: string, work: () => Promise<T>): Promise<T> =>
  work().catch(error => Promise.reject(placed(where, error)));

/** A value as a message shows it: in quotes, and never a whole paragraph. */
export const quoted = (text: string): string =>
  `“${text.slice(0, 60).replace(/\s+/g, ' ')}${text.length > 60 ? '…' : ''}”`;
