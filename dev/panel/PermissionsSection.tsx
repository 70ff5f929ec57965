import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { switchStore } from '../controls/stores';
import { DEVICE_PERMISSIONS } from '../controls/switches';
import { ChoiceRow, Section } from './controls';

const LABELS_BY_PERMISSION = {
  location: 'Location',
  camera: 'Camera',
  photos: 'Photos',
  microphone: 'Microphone',
};

export function PermissionsSection(): ReactElement {
  const switches = useStore(switchStore);
  return (
    <Section icon={faShieldHalved} title="Permissions">
      {DEVICE_PERMISSIONS.map(permission => (
        <ChoiceRow
          key={permission}
          label={LABELS_BY_PERMISSION[permission]}
          value={switches[permission]}
          labelsByValue={{
            undetermined: 'Not asked',
            granted: 'Allowed',
            denied: 'Denied',
          }}
          onChange={status => switchStore.setState({ [permission]: status })}
        />
      ))}
      <ChoiceRow
        label="When the app asks"
        value={switches.permissionPromptResult}
        labelsByValue={{ granted: 'Allow', denied: 'Deny' }}
        onChange={permissionPromptResult =>
          switchStore.setState({ permissionPromptResult })
        }
      />
    </Section>
  );
}
