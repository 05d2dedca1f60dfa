// Signing a visitor in, through the screens or beside them.
import { expect } from '@playwright/test';
import type { Visitor } from './visitor';

export const PASSWORD = 'seven herons';
export const emailOf = (name: string) => `${name.toLowerCase()}@example.org`;

export const fill = (visitor: Visitor, label: string, text: string) =>
  visitor.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);

export const choose = (visitor: Visitor, name: string | RegExp) =>
  visitor.page.getByRole('radio', { name }).filter({ visible: true }).click();

/** On a screen that shows the sign-in form. */
export async function signUp(visitor: Visitor, name: string) {
  await choose(visitor, 'I am new');
  await fill(visitor, 'Your name', name);
  await fill(visitor, 'Email', emailOf(name));
  await fill(visitor, 'Password', PASSWORD);
  await visitor.tap('Create account');
  await expect(visitor.text('Recovery code')).toBeVisible();
}

/** Calls the server as that account, from somewhere other than the visitor's phone. */
export async function callerFor(url: string, name: string, path: '/auth/signin' | '/auth/signup' = '/auth/signin') {
  let token = '';
  async function call(method: string, address: string, body?: object) {
    const headers = { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) };
    const response = await fetch(url + address, { method, headers, body: JSON.stringify(body) });
    return response.status === 204 ? null : response.json();
  }
  token = (await call('POST', path, { email: emailOf(name), password: PASSWORD, displayName: name })).accessToken;
  return call;
}
