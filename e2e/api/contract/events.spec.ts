import { once } from 'node:events';
import type { WebSocket } from 'ws';
import { buildJob } from '../../../testing/builders';
import { expect, test } from './support/fixtures';

let socket: WebSocket;
let events: { type: string; jobId?: string }[];

test.beforeEach(async ({ device }) => {
  socket = await device.openEventSocket();
  events = [];
  socket.on('message', message => events.push(JSON.parse(String(message))));
});

test.afterEach(() => socket.close());

test('a scope change sends a company event', async ({ company }) => {
  await company.setScope({ export: false });

  await expect.poll(() => events).toEqual([{ type: 'company' }]);
});

test('a job event reaches every device but its writer', async ({
  company,
  device,
  linkDevice,
}) => {
  const otherDevice = await linkDevice(company.member);

  await device.putJob(buildJob());
  const otherJob = await otherDevice.putJob(buildJob());

  await expect
    .poll(() => events.flatMap(event => event.jobId ?? []))
    .toEqual([otherJob.id]);
});

test('unlinking closes the socket with code 4401', async ({ device }) => {
  const [[closeCode]] = await Promise.all([
    once(socket, 'close'),
    device.sendRequest('DELETE', '/session'),
  ]);

  expect(closeCode).toBe(4401);
});
