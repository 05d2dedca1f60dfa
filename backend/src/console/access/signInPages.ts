// The pages that need no session: signing in, and choosing a password from a one-time link.
import { MINUTE_MS } from '@guide/core/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { countAttempt, forgiveAttempt, type Api } from '../../http';
import type { RecordShape } from '../../modules/loading/fields/field';
import { readCells } from '../../modules/loading/fields/readCells';
import { formOf } from '../postedForm';
import { csrfInput, faultSummary, hiddenInput, textInput, type FormState } from '../views/controls';
import { html } from '../views/html';
import { sendPlainPage } from '../views/layout';
import { editorWithPassword, emailKey, PASSWORD_MIN, passwordFault, requireLink, saveEditor } from './editors';
import { startSession } from './sessions';

const PER_EDITOR = { attempts: 10, windowMs: 15 * MINUTE_MS };
const PER_ADDRESS = { attempts: 50, windowMs: 15 * MINUTE_MS };

const EDITOR_SHAPE: RecordShape = {
  fields: [
    { key: 'name', label: 'Your name', type: 'title', required: true },
    { key: 'email', label: 'Email', type: 'email', required: true },
  ],
};

const queryText = (request: FastifyRequest, name: string) =>
  String((request.query as Record<string, unknown>)[name] ?? '');

const withoutPassword = ({ cells, faults }: FormState): FormState => ({ cells: { ...cells, password: '' }, faults });

const signInPage = (reply: FastifyReply, state: FormState) =>
  sendPlainPage(
    reply,
    'Sign in',
    html`<form method="post" action="/console/sign-in" class="card">
        ${csrfInput(reply)} ${hiddenInput('next', state.cells.next)} ${faultSummary(state)}
        ${textInput(state, 'email', 'Email', { type: 'email', required: true, autocomplete: 'username' })}
        ${textInput(withoutPassword(state), 'password', 'Password', { type: 'password', required: true, autocomplete: 'current-password' })}
        <button class="primary">Sign in</button>
      </form>
      <p class="hint">For park staff only. If you need an account or a new password, ask whoever runs this server.</p>`,
  );

const setupPage = (reply: FastifyReply, state: FormState, isEmailFixed: boolean) =>
  sendPlainPage(
    reply,
    'Set up your account',
    html`<form method="post" action="/console/setup" class="card">
      ${csrfInput(reply)} ${hiddenInput('token', state.cells.token)} ${faultSummary(state)}
      ${textInput(state, 'name', 'Your name', { required: true, autocomplete: 'name' })}
      ${textInput(state, 'email', 'Email', { type: 'email', required: true, autocomplete: 'username', readonly: isEmailFixed })}
      ${textInput(
        withoutPassword(state),
        'password',
        'Password',
        { type: 'password', required: true, minlength: PASSWORD_MIN, autocomplete: 'new-password' },
        `At least ${PASSWORD_MIN} characters.`,
      )}
      <button class="primary">Create account</button>
    </form>`,
  );

export function addSignInPages(api: Api, context: Context) {
  api.get('/console/sign-in', (request, reply) =>
    signInPage(reply, { cells: { next: queryText(request, 'next') }, faults: {} }),
  );

  api.post('/console/sign-in', async (request, reply) => {
    const { cells } = formOf(request);
    const email = emailKey(cells.email ?? '');
    const subjects = [`console:${request.ip}`, `console:${email}`];
    await countAttempt(context, subjects[0], PER_ADDRESS);
    await countAttempt(context, subjects[1], PER_EDITOR);
    const editor = await editorWithPassword(context, email, cells.password ?? '');
    if (!editor) return signInPage(reply.status(401), { cells, faults: { '': 'The email or the password is wrong.' } });
    for (const subject of subjects) await forgiveAttempt(context, subject);
    await startSession(context, reply, editor);
    return reply.redirect(/^\/console[/?][!-~]*$/.test(cells.next) ? cells.next : '/console', 303);
  });

  api.get('/console/setup', async (request, reply) => {
    const token = queryText(request, 'token');
    const { email } = await requireLink(context, token);
    return setupPage(reply, { cells: { token, email: email ?? '' }, faults: {} }, email !== null);
  });

  api.post('/console/setup', async (request, reply) => {
    const { token = '', password = '', name, email } = formOf(request).cells;
    const link = await requireLink(context, token);
    const cells = { token, name, email: link.email ?? email };
    const { values, faults } = readCells(EDITOR_SHAPE, cells, { timeZone: 'UTC', parks: [] });
    const weakness = passwordFault(password);
    if (weakness) faults.password = weakness;
    if (Object.keys(faults).length > 0) return setupPage(reply.status(400), { cells, faults }, link.email !== null);

    const editor = { email: emailKey(String(values.email)), name: String(values.name) };
    await saveEditor(context, editor, password, token);
    await startSession(context, reply, editor);
    return reply.redirect('/console', 303);
  });
}
