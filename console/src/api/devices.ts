import type { UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../../src/api/client';
import { type Mutation, useAdminMutation, usePolledQuery } from './requests';

export type Device = Schemas['DeviceSummary'];

export function useDevices(): UseQueryResult<Device[]> {
  return usePolledQuery('/devices');
}

export function useRevokeDevice(deviceId: string): Mutation<void> {
  return useAdminMutation(client => client.delete(`/devices/${deviceId}`));
}
