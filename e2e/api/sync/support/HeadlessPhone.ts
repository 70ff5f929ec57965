import axios, { AxiosError } from 'axios';
import { WebSocket } from 'ws';
import type { Job, JobEdit } from '../../../../src/domain/job/types';
import type { JobSnapshot } from '../../../../src/domain/sync/types';
import { TEMPORARY_DIRECTORY } from '../../../../src/platform/files';
import type { FileTransfer } from '../../../../src/platform/fileTransfer';
import {
  createServices,
  type Services,
} from '../../../../src/services/createServices';
import {
  createFakePlatform,
  type FakePlatform,
} from '../../../../testing/createFakePlatform';
import { noop } from '../../../../testing/noop';
import { waitUntilIdle } from '../../../../testing/waitUntilIdle';

/** The access tokens whose event socket the server has confirmed. */
const subscribedTokens = new Set<string | undefined>();

/** Like React Native's, it does not throw an error that has no listener. */
class PhoneWebSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', noop);
  }

  send(message: string) {
    const { accessToken } = JSON.parse(message);
    this.once('message', () => subscribedTokens.add(accessToken));
    super.send(message);
  }
}

// React Native provides this global, and Node 20 does not.
Object.assign(globalThis, { WebSocket: PhoneWebSocket });

/** Wraps each request, and can fail it before or after `sendRequest`. */
export type RequestInterceptor = <Response>(
  sendRequest: () => Promise<Response>,
  route: string,
) => Promise<Response>;

export const forwardRequest: RequestInterceptor = sendRequest => sendRequest();

export function createNetworkError(): Error {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** The app's real services, without screens, against a real server. */
export class HeadlessPhone {
  interceptRequest = forwardRequest;

  private constructor(
    readonly platform: FakePlatform,
    private readonly apiUrl: string,
    public services: Services,
  ) {
    Object.assign(platform.fileTransfer, this.createFileTransfer());
    this.installInterceptor();
  }

  static async createLinkedPhone(apiUrl: string, linkCode: string) {
    const platform = await createFakePlatform();
    const services = await createServices(platform, apiUrl);
    const phone = new HeadlessPhone(platform, apiUrl, services);
    await services.account.linkDevice({ code: linkCode, deviceName: 'Pixel' });
    await phone.syncAndUpload();
    return phone;
  }

  /** Discards everything that is not in the database or in a file. */
  async restartApp() {
    this.services.sync.stop();
    this.services = await createServices(this.platform, this.apiUrl);
    this.installInterceptor();
  }

  async syncAndUpload() {
    const { sync, store } = this.services;
    await sync.syncNow();
    await waitUntilIdle(store);
  }

  hasEventSubscription() {
    const { session } = this.services.store.getState();
    return subscribedTokens.has(session?.accessToken);
  }

  getJob({ id }: Pick<Job, 'id'>) {
    return this.services.jobs.getJob(id) as Promise<Job>;
  }

  editJob({ id }: Pick<Job, 'id'>, edit: JobEdit) {
    return this.services.jobs.editJob(id, edit);
  }

  async fetchServerCopy({ id }: Pick<Job, 'id'>) {
    return (await this.services.api.get<JobSnapshot>(`/jobs/${id}`)).data;
  }

  async addPhoto(job: Job, stopId: string, bytes: Uint8Array) {
    const path = `${TEMPORARY_DIRECTORY}/capture`;
    await this.platform.files.appendBytes(path, bytes);
    return this.services.media.addCapturedFile({
      jobId: job.id,
      stopId,
      kind: 'photo',
      durationS: null,
      path,
    });
  }

  /** Returns the bytes of each media item of `job`, downloading as needed. */
  async readMediaFiles(job: Pick<Job, 'id'>) {
    const media = (await this.getJob(job)).stops.flatMap(stop => stop.media);
    await Promise.all(media.map(this.services.media.ensureLocalFile));
    return media.map(item =>
      this.platform.files.bytesByPath.get(item.localUri),
    );
  }

  private installInterceptor() {
    const sendRequest = axios.getAdapter('http');
    const { defaults } = this.services.api;
    defaults.proxy = false;
    defaults.adapter = config =>
      this.interceptRequest(
        () => sendRequest(config),
        `${config.method?.toUpperCase()} ${config.url}`,
      );
  }

  private createFileTransfer(): FileTransfer {
    const { files } = this.platform;
    return {
      uploadFile: ({ url, headers, path }) =>
        this.interceptRequest(async () => {
          const body = new FormData();
          const bytes = await files.readBytes(path, 0, Infinity);
          body.append('file', new Blob([Buffer.from(bytes)]));
          const response = await fetch(url, { method: 'PUT', headers, body });
          return { status: response.status, body: await response.text() };
        }, 'PUT /media'),

      async downloadFile({ url, headers, path }) {
        const response = await fetch(url, { headers });
        const bytes = new Uint8Array(await response.arrayBuffer());
        if (response.ok) {
          await files.appendBytes(path, bytes);
        }
        return { status: response.status };
      },
    };
  }
}
