// What stands in front of every console page: safe headers, cookies, form reading, CSRF checks and error pages.
import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { sharedSecret } from '../db';
import { codeOf, GuideError } from '../errors';
import { asGuideError, type Api } from '../http';
import { cookieOptions, csrfSubjectOf } from './access/sessions';
import { FORM_BYTES_MAX, formOf, readPostedForm, UPLOADS_MAX } from './postedForm';
import { html } from './views/html';
import { sendPlainPage } from './views/layout';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The most that a route's files may weigh together. Without it, files are refused. */
    uploadBytes?: number;
  }
}

const CONTENT_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    imgSrc: ["'self'", 'data:'],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
    objectSrc: ["'none'"],
  },
};

const staleForm = () =>
  new GuideError(403, 'forbidden', 'This form is out of date, or came from another site. Open its page again.');

function sendErrorPage(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const { status, message, cause } = codeOf(error).startsWith('FST_CSRF') ? staleForm() : asGuideError(error);
  if (status >= 500) request.log.error({ err: cause ?? error, req: request }, 'request failed');
  const text =
    codeOf(error) === 'FST_FILES_LIMIT' ? `Upload at most ${UPLOADS_MAX} files at once.` : message.replace(/\.?$/, '.');
  return sendPlainPage(
    reply.status(status),
    status === 404 ? 'Not found' : 'That did not work',
    html`<p class="alert">${text}</p>
      ${request.method === 'POST' && html`<p>Go back in the browser to return to your form.</p>`}
      <div class="row"><a class="button" href="/console">Open the console</a></div>`,
  );
}

export async function addGuards(api: Api, context: Context) {
  const secret = await sharedSecret(context.db, 'console-cookie');
  await api.register(helmet, { contentSecurityPolicy: CONTENT_POLICY, strictTransportSecurity: false });
  await api.register(cookie, { secret });
  await api.register(formbody, { bodyLimit: FORM_BYTES_MAX });
  await api.register(multipart, { throwFileSizeLimit: false });
  await api.register(csrfProtection, {
    cookieKey: 'console_csrf',
    cookieOpts: { ...cookieOptions(context), signed: true },
    csrfOpts: { hmacKey: secret },
    getToken: request => formOf(request).cells._csrf,
    getUserInfo: csrfSubjectOf,
  });
  api.setErrorHandler(sendErrorPage);

  api.addHook('preValidation', async request => {
    if (request.method !== 'POST') return;
    if (request.headers['sec-fetch-site'] === 'cross-site') throw staleForm();
    request.body = await readPostedForm(request, request.routeOptions.config.uploadBytes ?? 0);
  });
  api.addHook('preHandler', (request, reply, done) =>
    request.method === 'POST' ? api.csrfProtection(request, reply, done) : done(),
  );
}
