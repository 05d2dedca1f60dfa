// Where the browser tests keep their things, and the phone that they pretend to be.
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');

/** With E2E_DIR set, loaded content is kept there between runs. */
export const WORK_DIR = process.env.E2E_DIR ?? join(ROOT, 'test-results');
export const WEB_DIR = join(WORK_DIR, 'web');

/** Real agency files, which are not part of the project. Tests that need them are skipped without it. */
export const TEST_DATA = process.env.GUIDE_TEST_DATA;

export const CONTENT = { starter: join(ROOT, 'content'), erving: TEST_DATA && join(TEST_DATA, 'erving') };
export type ContentName = keyof typeof CONTENT;

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/New_York',
  permissions: ['clipboard-read', 'clipboard-write'],
};
