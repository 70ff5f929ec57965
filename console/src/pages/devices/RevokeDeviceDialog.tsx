import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Device, useRevokeDevice } from '../../api/devices';
import { ConfirmDialog } from '../../components/ConfirmDialog';

interface RevokeDeviceDialogProps {
  device: Device;
  onClose: () => void;
}

export function RevokeDeviceDialog({
  device,
  onClose,
}: RevokeDeviceDialogProps): ReactElement {
  const { t } = useTranslation();
  const revocation = useRevokeDevice(device.id);
  return (
    <ConfirmDialog
      title={t('devices.revoke.title', { name: device.name })}
      message={t('devices.revoke.message', { name: device.member.name })}
      confirmLabel={t('devices.revoke.action')}
      successMessage={t('devices.revoke.success', { name: device.name })}
      mutation={revocation}
      onClose={onClose}
    />
  );
}
