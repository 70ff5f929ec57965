import type { FrameLocator, Page } from '@playwright/test';
import {
  type Activity,
  ACTIVITY_STORAGE_KEY,
} from '../../dev/controls/activity';
import {
  COMMAND_CHANNEL_NAME,
  type PhoneCommand,
} from '../../dev/controls/commands';
import {
  type Switches,
  SWITCHES_STORAGE_KEY,
} from '../../dev/controls/switches';

type InputFiles = Parameters<Page['setInputFiles']>[1];

/** The preview at phone width, with the dev panel's controls as methods. */
export class Phone {
  readonly map: FrameLocator;

  constructor(readonly page: Page) {
    this.map = page.locator('iframe[name=map]:visible').last().contentFrame();
  }

  /** `launchUrl` is the `siteround://` URL that opens the app. */
  async launchApp(parameters: { linkCode?: string; launchUrl?: string } = {}) {
    await this.page.goto(`/?${new URLSearchParams(parameters)}`);
    await this.page
      .locator('.phone-screen [role]')
      .first()
      .waitFor({ state: 'attached' });
  }

  /** Resolves when the app's next socket has subscribed to change events. */
  async waitForEventSocket() {
    const socket = await this.page.waitForEvent('websocket');
    await socket.waitForEvent('framereceived');
    return socket;
  }

  async setSwitches(changes: Partial<Switches>) {
    await this.page.evaluate(
      ([key, newState]) => {
        const { state } = JSON.parse(localStorage.getItem(key) ?? '{}');
        localStorage.setItem(
          key,
          JSON.stringify({ state: { ...state, ...newState } }),
        );
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      [SWITCHES_STORAGE_KEY, changes] as const,
    );
  }

  async sendCommand(command: PhoneCommand) {
    await this.page.evaluate(
      ([name, message]) => new BroadcastChannel(name).postMessage(message),
      [COMMAND_CHANNEL_NAME, command] as const,
    );
  }

  /** Returns the details of the activities of `kind`, oldest first. */
  async listActivities(kind: Activity['kind']): Promise<string[]> {
    const json = await this.page.evaluate(
      key => localStorage.getItem(key),
      ACTIVITY_STORAGE_KEY,
    );
    const activities: Activity[] = json
      ? JSON.parse(json).state.activities
      : [];
    return activities
      .filter(activity => activity.kind === kind)
      .map(activity => activity.detail);
  }

  /** Answers the document picker or photo library that `openPicker` opens. */
  async pickFiles<Result>(
    files: InputFiles,
    openPicker: () => Promise<Result>,
  ) {
    const [, result] = await Promise.all([
      this.page
        .waitForEvent('filechooser')
        .then(chooser => chooser.setFiles(files)),
      openPicker(),
    ]);
    return result;
  }

  /** Confirms the open date or time picker with `yyyy-MM-dd` or `HH:mm`. */
  async pickDateOrTime(value: string) {
    const input = this.page.locator('input[type=date], input[type=time]');
    await input.fill(value);
    await input.press('Enter');
  }
}
