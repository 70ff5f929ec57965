import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { NumberInput, Skeleton } from '@mantine/core';
import type { ReactElement } from 'react';
import type { CompanyAccess } from '../controls/companyAccess';
import { DEMO_COMPANY } from '../data/demo';
import { ChoiceRow, RequestError, Row, Section, SwitchRow } from './controls';
import { usePanelResource } from './panelApi';

const SCOPE_FLAGS = [
  { flag: 'import', label: 'Import' },
  { flag: 'export', label: 'Export' },
  { flag: 'share', label: 'Share' },
  { flag: 'media', label: 'Photos and voice' },
] as const;

interface AccessControlsProps {
  access: CompanyAccess;
  onChange: (changes: Partial<CompanyAccess>) => void;
}

function AccessControls({
  access,
  onChange,
}: AccessControlsProps): ReactElement {
  return (
    <>
      <ChoiceRow
        label="Contract"
        value={access.contractState}
        labelsByValue={{
          active: 'Active',
          grace: 'Grace',
          expired: 'Expired',
          suspended: 'Suspended',
        }}
        onChange={contractState => onChange({ contractState })}
      />
      {SCOPE_FLAGS.map(({ flag, label }) => (
        <SwitchRow
          key={flag}
          label={label}
          value={access[flag]}
          onChange={isAllowed => onChange({ [flag]: isAllowed })}
        />
      ))}
      <Row label="Stops per job">
        <NumberInput
          aria-label="Stops per job"
          size="xs"
          w={84}
          min={1}
          max={1000}
          clampBehavior="strict"
          allowDecimal={false}
          value={access.maxStopsPerJob}
          onChange={value =>
            typeof value === 'number' && onChange({ maxStopsPerJob: value })
          }
        />
      </Row>
    </>
  );
}

export function CompanySection(): ReactElement {
  const { data, isPending, error, updateResource } =
    usePanelResource<CompanyAccess>(`/companies/${DEMO_COMPANY.id}/access`);
  return (
    <Section icon={faBuilding} title={DEMO_COMPANY.name}>
      {error && <RequestError error={error} />}
      {isPending && <Skeleton height={214} />}
      {data && <AccessControls access={data} onChange={updateResource} />}
    </Section>
  );
}
