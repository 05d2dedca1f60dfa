// Questions and brief messages, which any layer may raise and PromptHost shows.
import { DiskFullError } from '../device/errors';
import { t } from '../i18n';
import { oneAtATime } from './inTurn';
import { observable } from './observable';
import { isUnreachable, refusalOf } from './serverClient';

export interface Question<Key extends string = string> {
  title: string;
  body?: string;
  /** The first is the main action. */
  options: { key: Key; label: string; destructive?: boolean }[];
  cancelLabel?: string;
}

export interface Toast {
  text: string;
  action?: { label: string; onPress(): void };
}

export const openQuestion = observable<(Question & { answer(key: string | null): void }) | null>(null);
export const openToast = observable<Toast | null>(null);
/** The height of the tab bar and its strips, which a toast stays above. */
export const toastClearance = observable(0);
/** What else it stays above, as heights over the tab bar. A sheet's is endless, which sends it to the top. */
export const toastObstacles = observable<readonly { height: number }[]>([]);

/** Until the function that it returns is called. */
export function keepToastsAbove(height: number): () => void {
  const obstacle = { height };
  toastObstacles.set([...toastObstacles.get(), obstacle]);
  return () => toastObstacles.set(toastObstacles.get().filter(other => other !== obstacle));
}

const inTurn = oneAtATime();

/** Resolves with the chosen option's key, or null if the visitor backs out. */
export function ask<Key extends string>(question: Question<Key>): Promise<Key | null> {
  return inTurn(async () => {
    const key = await new Promise<string | null>(answer => openQuestion.set({ ...question, answer }));
    openQuestion.set(null);
    return key as Key | null;
  });
}

export async function askYesOrNo(
  question: Omit<Question, 'options'> & { yes: string; destructive?: boolean },
): Promise<boolean> {
  return (
    (await ask({ ...question, options: [{ key: 'yes', label: question.yes, destructive: question.destructive }] })) !==
    null
  );
}

export const askToDelete = (name: string, body: string = t('common.cannotUndo')) =>
  askYesOrNo({ title: t('common.deleteNamed', { name }), body, yes: t('common.delete'), destructive: true });

export const toast = (text: string, action?: Toast['action']) => openToast.set({ text, action });

/** An error whose message is already in the visitor's words. */
export class VisitorError extends Error {}

export function describeError(error: unknown): string {
  if (error instanceof VisitorError) return error.message;
  if (error instanceof DiskFullError) return t('common.errors.diskFull');
  if (isUnreachable(error)) return t('common.needsConnection');
  const cause = refusalOf(error)?.message ?? (error instanceof Error ? error.message : String(error));
  return t('common.errors.other', { cause });
}

/** Runs something that the visitor asked for, and tells them if it fails. */
export async function attempt<T>(action: () => T | Promise<T>): Promise<T | undefined> {
  try {
    return await action();
  } catch (error) {
    toast(describeError(error));
    return undefined;
  }
}
