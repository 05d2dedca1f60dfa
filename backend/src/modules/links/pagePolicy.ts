// The security headers of the browser build.
import { createHash } from 'node:crypto';

const inlineScriptHashes = (page: string) =>
  [...page.matchAll(/<script\b[^>]*>([\s\S]*?)<\/script>/g)]
    .filter(([, script]) => script !== '')
    .map(([, script]) => `'sha256-${createHash('sha256').update(script.replace(/\r\n?/g, '\n')).digest('base64')}'`);

/** Scripts run only from our own files, or inline where the built page itself holds them. */
export function securityHeadersFor(page = '') {
  const policy = [
    "default-src 'self'",
    ["script-src 'self' 'wasm-unsafe-eval'", ...inlineScriptHashes(page)].join(' '),
    // react-native-web and Leaflet write styles as they run.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "font-src 'self' data:",
    "connect-src 'self' blob: data:",
    "worker-src 'self' blob:",
    // Reserve shows the agency's own site.
    "frame-src 'self' https:",
    "frame-ancestors 'self'",
    "object-src 'none'",
    "base-uri 'self'",
    "form-action 'self'",
  ];
  return {
    'content-security-policy': policy.join('; '),
    'x-content-type-options': 'nosniff',
    // The app's addresses can hold a position.
    'referrer-policy': 'no-referrer',
  };
}
