import { execFile } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { promisify } from 'node:util';
import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import { CLI_PATH } from '../../dev/stack/paths';
import type { StackConfig } from '../../dev/stack/stackConfig';
import {
  type CompanyOptions,
  createTestCompany,
  type TestCompany,
  type TestMember,
} from './company';
import { createMailbox, type Mailbox } from './mailbox';
import { Phone } from './Phone';

export { expect };

const PHONE_VIEWPORT = { width: 390, height: 844 };

interface Fixtures {
  stack: StackConfig;
  createCompany: (options?: CompanyOptions) => Promise<TestCompany>;
  /** A company that no other test uses. */
  company: TestCompany;
  /** Installs the app on a new phone, and links it as `member` if one is given. */
  createPhone: (
    member?: Pick<TestMember, 'linkCode'>,
    options?: BrowserContextOptions,
  ) => Promise<Phone>;
  /** A phone that is linked as `company.member`. */
  phone: Phone;
  /** A blank page with the console session of `company.admin`. */
  consolePage: Page;
  /** Off by default, because the map takes seconds to render without a GPU. */
  loadsConsoleMap: boolean;
  mailbox: Mailbox;
  /** Runs the operator CLI and returns its parsed output. */
  runCli: (...args: string[]) => Promise<Record<string, string>>;
}

export const test = base.extend<Fixtures>({
  stack: JSON.parse(process.env.E2E_STACK ?? 'null'),

  baseURL: ({ stack: { urls } }, provide, { project }) =>
    provide(
      { api: urls.api, app: urls.preview, console: urls.console }[project.name],
    ),

  // The API limits failed attempts per client address, and trusts this header
  // from a loopback proxy. Each test gets an address from the reserved test range.
  extraHTTPHeaders: ({ extraHTTPHeaders }, provide) =>
    provide({
      ...extraHTTPHeaders,
      'X-Forwarded-For': `198.18.${randomInt(256)}.${randomInt(256)}`,
    }),

  createCompany: ({ stack }, provide) =>
    provide(options => createTestCompany(stack.urls.panel, options)),

  company: async ({ createCompany }, provide) => provide(await createCompany()),

  async createPhone({ browser, stack }, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (member, options) => {
      const context = await browser.newContext({
        baseURL: stack.urls.preview,
        viewport: PHONE_VIEWPORT,
        ...options,
      });
      contexts.push(context);
      context.on('weberror', webError => uncaughtErrors.push(webError.error()));
      const phone = new Phone(await context.newPage());
      await phone.launchApp(member && { linkCode: member.linkCode });
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  phone: async ({ createPhone, company }, provide) =>
    provide(await createPhone(company.member)),

  loadsConsoleMap: [false, { option: true }],

  async consolePage({ page, stack, company, loadsConsoleMap }, provide) {
    const { email, password } = company.admin;
    await page.request.post(`${stack.urls.api}/admin/session`, {
      data: { email, password },
      headers: { 'X-Requested-With': 'e2e' },
      failOnStatusCode: true,
    });
    if (!loadsConsoleMap) {
      await page.route('**/console/map/index.html', route =>
        route.fulfill({ contentType: 'text/html', body: '' }),
      );
    }
    await provide(page);
  },

  mailbox: ({ stack }, provide) => provide(createMailbox(stack.mailDirectory)),

  runCli: ({ stack }, provide) =>
    provide(async (...args) => {
      const env = { ...process.env, ...stack.environment };
      const { stdout } = await promisify(execFile)(CLI_PATH, args, { env });
      return JSON.parse(stdout);
    }),
});
