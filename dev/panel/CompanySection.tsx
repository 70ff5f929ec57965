import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { NumberInput, Skeleton, Text } from '@mantine/core';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { CompanyAccess } from '../controls/companyAccess';
import { DEMO_COMPANY } from '../data/demo';
import { ChoiceRow, Row, Section, SwitchRow } from './controls';
import { fetchAccess, updateAccess } from './panelApi';

const queryKey = ['access'];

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
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey, queryFn: fetchAccess });
  const update = useMutation({
    mutationFn: updateAccess,
    // Mutations of one scope run in order.
    scope: { id: 'access' },
    onError: () => queryClient.invalidateQueries({ queryKey }),
  });
  const error = update.error ?? query.error;

  function changeAccess(changes: Partial<CompanyAccess>): void {
    queryClient.setQueryData(queryKey, { ...query.data, ...changes });
    update.mutate(changes);
  }

  return (
    <Section icon={faBuilding} title={DEMO_COMPANY.name}>
      {error && (
        <Text role="alert" size="sm" c="red">
          The server did not answer: {error.message}
        </Text>
      )}
      {query.isPending && <Skeleton height={214} />}
      {query.data && (
        <AccessControls access={query.data} onChange={changeAccess} />
      )}
    </Section>
  );
}
