export type DevicePermission = 'location' | 'camera' | 'photos' | 'microphone';

/** `undetermined` means that the user has not refused the permission yet. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface DevicePermissions {
  checkPermission(permission: DevicePermission): Promise<PermissionStatus>;
  requestPermission(permission: DevicePermission): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
