import { faServer } from '@fortawesome/free-solid-svg-icons/faServer';
import type { ReactElement } from 'react';
import { NO_FAULTS, type ServerFaults } from '../controls/serverFaults';
import { RequestError, Section, SwitchRow } from './controls';
import { usePanelResource } from './panelApi';

const FAULT_SWITCHES = [
  { fault: 'isSlow', label: 'Slow' },
  { fault: 'isUnreachable', label: 'Unreachable' },
  { fault: 'isRefusing', label: 'Refusing' },
] as const;

export function FakeServerSection(): ReactElement {
  const { data, error, updateResource } =
    usePanelResource<ServerFaults>('/faults');
  const faults = { ...NO_FAULTS, ...data };
  return (
    <Section icon={faServer} title="Fake server">
      {error && <RequestError error={error} />}
      {FAULT_SWITCHES.map(({ fault, label }) => (
        <SwitchRow
          key={fault}
          label={label}
          value={faults[fault]}
          onChange={isEnabled => updateResource({ [fault]: isEnabled })}
        />
      ))}
    </Section>
  );
}
