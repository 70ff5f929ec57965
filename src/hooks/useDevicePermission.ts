import { useQuery, useQueryClient } from '@tanstack/react-query';
import type {
  DevicePermission,
  PermissionStatus,
} from '../platform/permissions';
import { usePlatform } from '../services/ServicesContext';
import { useAppStateListener } from './useAppStateListener';

export interface DevicePermissionState {
  status: PermissionStatus;
  /** Prompts if necessary, and resolves with whether access is granted. */
  requestAccess(): Promise<boolean>;
  openSettings(): void;
}

/** Tracks one system permission, and checks it again on foreground. */
export function useDevicePermission(
  permission: DevicePermission,
): DevicePermissionState {
  const { permissions } = usePlatform();
  const queryClient = useQueryClient();
  const queryKey = ['devicePermission', permission];
  const { data: status = 'undetermined', refetch } = useQuery({
    queryKey,
    queryFn: () => permissions.checkPermission(permission),
    staleTime: 0,
  });
  useAppStateListener('active', refetch);

  return {
    status,
    openSettings: () => permissions.openSystemSettings(),
    async requestAccess() {
      const newStatus = await permissions.requestPermission(permission);
      queryClient.setQueryData(queryKey, newStatus);
      return newStatus === 'granted';
    },
  };
}
