import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../api/devices';
import type { Column } from '../../components/DataTable';
import { IconTile } from '../../components/IconTile';
import { ItemLabel } from '../../components/ItemLabel';
import { SearchableTable } from '../../components/SearchableTable';
import { Timestamp } from '../../components/Timestamp';

interface DevicesTableProps {
  devices: Device[];
  onRevoke: (device: Device) => void;
}

export function DevicesTable({
  devices,
  onRevoke,
}: DevicesTableProps): ReactElement {
  const { t } = useTranslation();
  const columns: Column<Device>[] = [
    {
      header: t('devices.device'),
      renderCell: ({ name, member }) => (
        <ItemLabel
          leading={<IconTile icon={faMobileScreen} />}
          title={name}
          caption={member.name}
        />
      ),
    },
    {
      header: t('devices.linked'),
      renderCell: ({ linkedAt }) => <Timestamp instant={linkedAt} />,
    },
    {
      header: t('devices.lastContact'),
      renderCell: ({ lastContactAt }) => <Timestamp instant={lastContactAt} />,
    },
    {
      header: t('shell.table.actions'),
      isAction: true,
      renderCell: device => (
        <Button
          variant="subtle"
          color="error"
          size="sm"
          px="md"
          aria-label={t('devices.revoke.actionFor', { name: device.name })}
          onClick={() => onRevoke(device)}
        >
          {t('devices.revoke.action')}
        </Button>
      ),
    },
  ];
  return (
    <SearchableTable
      label={t('devices.title')}
      columns={columns}
      rows={devices}
      searchLabel={t('devices.search')}
      getSearchText={({ name, member }) => `${name} ${member.name}`}
    />
  );
}
