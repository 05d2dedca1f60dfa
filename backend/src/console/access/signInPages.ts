// The pages that need no session: signing in, and choosing a password from a one-time link.
import { HOUR_MS, MINUTE_MS } from '@guide/core/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { GuideError } from '../../errors';
import { limitFailures, networkOf, type Api } from '../../http';
import type { RecordShape } from '../../modules/loading/fields/field';
import { readCells } from '../../modules/loading/fields/readCells';
import { formOf } from '../postedForm';
import { csrfInput, faultSummary, hiddenInput, textInput, type FormState } from '../views/controls';
import { html } from '../views/html';
import { sendPlainPage } from '../views/layout';
import { editorWithPassword, emailKey, PASSWORD_MIN, passwordFault, requireLink, saveEditor } from './editors';
import { startSession } from './sessions';

// The tight limit is on one editor from one address, so that a stranger's guesses do not lock a ranger out.
const AT_ONE_EDITOR = { attempts: 10, windowMs: 15 * MINUTE_MS };
const FROM_ONE_ADDRESS = { attempts: 50, windowMs: 15 * MINUTE_MS };
const FROM_EVERYWHERE = { attempts: 100, windowMs: HOUR_MS };

/** Anyone can post here, so the room that an editor's long forms get is not given. */
const SHORT_FORM = { bodyLimit: 20_000 };

const UNSAVED = 'You had been signed out, so your last change was not saved. Sign in and make it again.';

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
    signInPage(reply, {
      cells: { next: queryText(request, 'next') },
      faults: queryText(request, 'unsaved') ? { '': UNSAVED } : {},
    }),
  );

  api.post('/console/sign-in', SHORT_FORM, async (request, reply) => {
    const { cells } = formOf(request);
    const email = emailKey(cells.email ?? '');
    const network = networkOf(request);
    const limits = {
      [`editor ${email} from ${network}`]: AT_ONE_EDITOR,
      [`editors from ${network}`]: FROM_ONE_ADDRESS,
      [`editor ${email}`]: FROM_EVERYWHERE,
    };
    const wrong = new GuideError(401, 'wrong_credentials', 'The email or the password is wrong.');
    const editor = await limitFailures(
      context,
      limits,
      async () => (await editorWithPassword(context, email, cells.password ?? '')) || Promise.reject(wrong),
    ).catch(error => (error === wrong ? null : Promise.reject(error)));
    if (!editor) return signInPage(reply.status(wrong.status), { cells, faults: { '': wrong.message } });
    await startSession(context, reply, editor);
    return reply.redirect(/^\/console[/?][!-~]*$/.test(cells.next) ? cells.next : '/console', 303);
  });

  api.get('/console/setup', async (request, reply) => {
    const token = queryText(request, 'token');
    const { email } = await requireLink(context, token);
    return setupPage(reply, { cells: { token, email: email ?? '' }, faults: {} }, email !== null);
  });

  api.post('/console/setup', SHORT_FORM, async (request, reply) => {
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
