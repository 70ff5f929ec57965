import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { Button } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { type Device, useDevices } from '../../api/devices';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import { DevicesTable } from './DevicesTable';
import { RevokeDeviceDialog } from './RevokeDeviceDialog';

export function DevicesPage(): ReactElement {
  const { t } = useTranslation();
  const devicesQuery = useDevices();
  const [deviceToRevoke, setDeviceToRevoke] = useState<Device | null>(null);

  return (
    <Page title={t('devices.title')} description={t('devices.description')}>
      <QueryContent query={devicesQuery}>
        {devices =>
          devices.length > 0 ? (
            <DevicesTable devices={devices} onRevoke={setDeviceToRevoke} />
          ) : (
            <EmptyState
              icon={faMobileScreen}
              title={t('devices.empty.title')}
              message={t('devices.empty.message')}
              action={
                <Button component={Link} to="/link-codes" variant="light">
                  {t('devices.empty.action')}
                </Button>
              }
            />
          )
        }
      </QueryContent>
      {deviceToRevoke && (
        <RevokeDeviceDialog
          device={deviceToRevoke}
          onClose={() => setDeviceToRevoke(null)}
        />
      )}
    </Page>
  );
}
