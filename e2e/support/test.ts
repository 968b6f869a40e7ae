import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { openApp, startPreviewServer } from './app';
import { contextOptions } from './browser';

export { openApp, setTextScale, startPreviewServer } from './app';
export { viewports } from './browser';
export { expect };

export const test = base.extend({
  /** Options for the test server: `test.use({ serverOptions })`. */
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    const server = await startPreviewServer(serverOptions);
    await provide(server);
    await server.close();
  },

  /** The household over HTTP, to arrange and to check. */
  owner: async ({ server }, provide) => provide(await server.signIn()),

  /** An uncaught error in any page fails the test. */
  pageErrors: [
    async ({ context }, provide) => {
      const errors = [];
      context.on('weberror', event => errors.push(event.error().stack));
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  /** Opens one more signed-in phone, with storage and a radio of its own. */
  anotherPhone: async ({ browser, server, pageErrors }, provide) => {
    const contexts = [];
    await provide(async ({ email, prepare } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', event => pageErrors.push(event.error().stack));
      const page = await context.newPage();
      await prepare?.(page);
      await openApp(page, server, email);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).include('main').analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => [id, nodes.map(node => node.html)])).toEqual([]);
}
