// The browser tests' fixtures. Every test fails on an uncaught error, or on a request to any host but our own.
import { test as base, expect, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import { startServer, type GuideServer } from './servers';
import { CONTENT, PHONE, type ContentName } from './settings';
import { createVisitor, type Visitor } from './visitor';

interface Fixtures {
  /** `test.use({ content: 'erving' })` */
  content: ContentName;
  /** This test's own, so it may change the content. */
  server: GuideServer;
  /** Not yet opened: call `visitor.open()`. */
  visitor: Visitor;
  anotherVisitor: (options?: BrowserContextOptions) => Promise<Visitor>;
}

export const test = base.extend<Fixtures>({
  content: ['starter', { option: true }],
  server: async ({ content }, use) => {
    base.skip(!CONTENT[content], 'Needs GUIDE_TEST_DATA');
    const server = await startServer(content);
    await use(server);
    await server.stop();
  },
  visitor: async ({ page, server }, use) => {
    const visitor = await createVisitor(page, server.url);
    await use(visitor);
    expect(visitor.faults).toEqual([]);
  },
  anotherVisitor: async ({ browser, server }, use) => {
    const opened: [BrowserContext, Visitor][] = [];
    await use(async options => {
      const context = await browser.newContext({ ...PHONE, ...options });
      const visitor = await createVisitor(await context.newPage(), server.url);
      opened.push([context, visitor]);
      return visitor;
    });
    for (const [context] of opened) await context.close();
    expect(opened.flatMap(([, visitor]) => visitor.faults)).toEqual([]);
  },
});

export { expect };
