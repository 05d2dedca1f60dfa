// Which platform's address forms this browser's device takes.
import type { UrlDialect } from './urls';

export const urlDialect: UrlDialect = /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? 'ios' : 'web';
