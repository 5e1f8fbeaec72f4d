import { API_PATH } from '@kilowage/preview/harness';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createApp, type App } from '../pages/createApp';
import { createTestAccount, type SeedRow, type TestAccount } from './accounts';
import { DEFAULT_START_TIME } from './clock';
import { ConsoleMonitor, type RequestFailure } from './ConsoleMonitor';

interface Fixtures {
  /** The ISO 8601 time that each phone's clock runs from. `page.clock` changes it later. */
  startTime: string;
  apiUrl: string;
  consoleMonitor: ConsoleMonitor;
  /** Declares the request failures that the test causes, on any of its phones. */
  allowFailedRequests: (...failures: RequestFailure[]) => void;
  /** Signs up through the API and pushes `rows` to the new account. */
  createAccount: (rows?: SeedRow[]) => Promise<TestAccount>;
  /** Opens a blank page with its own storage, network state and clock. `page` is the first phone. */
  openPhone: (options?: BrowserContextOptions & { startTime?: string }) => Promise<Page>;
  /** The page objects of the first phone. */
  app: App;
  /** Creates an account with `rows`, which include a pay profile, and signs in on the first phone. */
  startApp: (rows: SeedRow[]) => Promise<App & { account: TestAccount }>;
}

export { expect };

export const test = baseTest.extend<Fixtures>({
  startTime: [DEFAULT_START_TIME, { option: true }],

  apiUrl: ({ baseURL }, provide) => provide(`${baseURL}${API_PATH}`),

  createAccount: ({ apiUrl }, provide) => provide((rows) => createTestAccount(apiUrl, rows)),

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  consoleMonitor: async ({}, provide) => {
    const monitor = new ConsoleMonitor();
    await provide(monitor);
    expect(monitor.listUnexpectedMessages(), 'console errors and warnings').toEqual([]);
  },

  allowFailedRequests: ({ consoleMonitor }, provide) =>
    provide((...failures) => consoleMonitor.allowFailedRequests(failures)),

  openPhone: async ({ browser, consoleMonitor, startTime: defaultStartTime }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async ({ startTime = defaultStartTime, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      consoleMonitor.watchContext(context);
      await context.clock.install({ time: startTime });
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  page: async ({ openPhone }, provide) => provide(await openPhone()),

  context: ({ page }, provide) => provide(page.context()),

  app: ({ page }, provide) => provide(createApp(page)),

  startApp: ({ app, createAccount }, provide) =>
    provide(async (rows) => {
      const account = await createAccount(rows);
      await app.startSession(account);
      return { ...app, account };
    }),
});
