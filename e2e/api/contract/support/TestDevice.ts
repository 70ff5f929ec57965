import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { APIRequestContext } from '@playwright/test';
import { WebSocket } from 'ws';
import type { Schemas } from '../../../../src/api/client';
import type { Job, JobEdit } from '../../../../src/domain/job/types';
import {
  buildEditOperations,
  buildPutOperations,
} from '../../../../src/domain/sync/operations';
import type { Operation } from '../../../../src/domain/sync/types';

type RequestOptions = Parameters<APIRequestContext['fetch']>[1];

/** A linked client of the device API, without the app's storage or retries. */
export class TestDevice {
  private readonly installationId = randomUUID();

  constructor(
    private readonly request: APIRequestContext,
    private readonly apiUrl: string,
    private readonly accessToken: string,
  ) {}

  sendRequest(method: string, path: string, options?: RequestOptions) {
    const headers = { Authorization: `Bearer ${this.accessToken}` };
    return this.request.fetch(path, { method, headers, ...options });
  }

  async getJson(path: string) {
    return (await this.sendRequest('GET', path)).json();
  }

  async postJson(path: string, data?: object) {
    return (await this.sendRequest('POST', path, { data })).json();
  }

  async sendOperations(
    ...operations: (Operation & { id?: string })[]
  ): Promise<Schemas['ItemResult'][]> {
    const { results } = await this.postJson('/sync', {
      installationId: this.installationId,
      items: operations.map(operation => ({ id: randomUUID(), ...operation })),
    });
    return results;
  }

  /** Returns the new job at its first revision. */
  async putJob(job: Job): Promise<Job> {
    await this.sendOperations(...buildPutOperations(job));
    return { ...job, revision: 1 };
  }

  patchJob(job: Job, edit: JobEdit) {
    return this.sendOperations(...buildEditOperations(job, edit(job)));
  }

  getSnapshot({ id }: Pick<Job, 'id'>): Promise<Schemas['JobSnapshot']> {
    return this.getJson(`/jobs/${id}`);
  }

  uploadPhoto(key: string, bytes: Uint8Array) {
    const buffer = Buffer.from(bytes);
    return this.sendRequest('PUT', `/media/${key}`, {
      multipart: {
        file: { name: 'photo.jpg', mimeType: 'image/jpeg', buffer },
      },
    });
  }

  /** Resolves once the server has sent its first event, `resync`. */
  async openEventSocket() {
    const { apiUrl, accessToken, installationId } = this;
    const socket = new WebSocket(`${apiUrl}/events`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ accessToken, installationId }));
    await once(socket, 'message');
    return socket;
  }
}
