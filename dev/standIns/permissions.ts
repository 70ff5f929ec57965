import type { DevicePermissions } from '../../src/platform/permissions';
import { leaveAndReturn } from '../browser/appLifecycle';
import { recordActivity, switchStore } from '../controls/stores';
import { DEVICE_PERMISSIONS } from '../controls/switches';

export function createPermissions(): DevicePermissions {
  let isAnsweringPrompt = false;

  // Outside a prompt, a permission changes only in the system's settings.
  switchStore.subscribe((switches, previousSwitches) => {
    const hasChanged = DEVICE_PERMISSIONS.some(
      permission => switches[permission] !== previousSwitches[permission],
    );
    if (hasChanged && !isAnsweringPrompt) {
      leaveAndReturn();
    }
  });

  return {
    checkPermission: async permission => switchStore.getState()[permission],

    async requestPermission(permission) {
      const switches = switchStore.getState();
      if (switches[permission] === 'undetermined') {
        isAnsweringPrompt = true;
        switchStore.setState({ [permission]: switches.permissionPromptResult });
        isAnsweringPrompt = false;
      }
      return switchStore.getState()[permission];
    },

    openSystemSettings: async () => recordActivity('openedSettings'),
  };
}
