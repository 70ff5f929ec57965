import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';
import type { Job } from '../../src/domain/job/types';
import { buildMapRoute } from '../../src/domain/map/buildMapRoute';
import type {
  MapCommand,
  MapEvent,
  MapScene,
} from '../../src/domain/map/protocol';
import { computeSchedule } from '../../src/domain/schedule/computeSchedule';
import { map as mapStrings } from '../../src/i18n/en/map';

const DEFAULT_PAGE_DIRECTORY = path.join(__dirname, '../../map/dist');

declare global {
  interface Window {
    /** `timeMs` counts from the start of the navigation. */
    mapEvents: (MapEvent & { timeMs: number })[];
    dispatchMapMessage(message: string): void;
  }
}

function formatEta(timeS: number): string {
  return new Date(timeS * 1000).toISOString().slice(11, 16);
}

export function buildMapScene(
  jobs: Job[],
  overrides?: Partial<MapScene>,
): MapScene {
  return {
    mode: 'interactive',
    scheme: 'light',
    insets: { top: 100, bottom: 340 },
    initialCenter: null,
    labels: mapStrings.labels,
    routes: jobs.map(job =>
      buildMapRoute(job, computeSchedule(job), { formatEta }),
    ),
    ...overrides,
  };
}

/** Opens the built map page from file://, and hosts it as the app's WebView does. */
export class MapPage {
  constructor(
    readonly page: Page,
    private readonly directory: string = DEFAULT_PAGE_DIRECTORY,
  ) {}

  /** Resolves with the milliseconds from navigation to the `rendered` event. */
  async openScene(scene: MapScene): Promise<number> {
    const firstMessage = JSON.stringify({ type: 'setScene', scene });
    await this.page.addInitScript(`
      window.mapEvents = [];
      window.dispatchMapMessage = data =>
        window.dispatchEvent(new MessageEvent('message', { data }));
      window.ReactNativeWebView = {
        postMessage(message) {
          mapEvents.push({ ...JSON.parse(message), timeMs: performance.now() });
          if (mapEvents.at(-1).type === 'ready') {
            dispatchMapMessage(${JSON.stringify(firstMessage)});
          }
        },
      };
    `);
    const pagePath = path.resolve(this.directory, 'index.html');
    await this.page.goto(pathToFileURL(pagePath).href);
    return this.waitForRender(0);
  }

  /** Resolves with the milliseconds from the command to the `rendered` event. */
  async updateScene(scene: MapScene): Promise<number> {
    const startTimeMs = await this.sendCommand({ type: 'setScene', scene });
    return (await this.waitForRender(startTimeMs)) - startTimeMs;
  }

  /** Resolves with the page's time when the command was dispatched. */
  sendCommand(command: MapCommand): Promise<number> {
    return this.page.evaluate(message => {
      const timeMs = performance.now();
      window.dispatchMapMessage(message);
      return timeMs;
    }, JSON.stringify(command));
  }

  async listEvents(type: MapEvent['type']): Promise<MapEvent[]> {
    const events = await this.page.evaluate(() => window.mapEvents);
    return events.filter(event => event.type === type);
  }

  private async waitForRender(startTimeMs: number): Promise<number> {
    const timeHandle = await this.page.waitForFunction(
      minTimeMs =>
        window.mapEvents.find(
          ({ type, timeMs }) => type === 'rendered' && timeMs > minTimeMs,
        )?.timeMs,
      startTimeMs,
    );
    return Number(await timeHandle.jsonValue());
  }
}
