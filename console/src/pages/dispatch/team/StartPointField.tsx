import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Combobox, Loader, TextInput, useCombobox } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { geocodeQueries } from '../../../../../src/api/geo';
import { useAdminClient } from '../../../api/client';
import { useDescribeError } from '../../../hooks/useDescribeError';
import { formatCandidate } from '../formatCandidate';
import type { SettingsForm } from './useSettingsForm';

const DEBOUNCE_MS = 200;

export function StartPointField({
  form,
}: Pick<SettingsForm, 'form'>): ReactElement {
  const { t } = useTranslation();
  const client = useAdminClient();
  const describeError = useDescribeError();
  const combobox = useCombobox();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'start',
  });
  const [searchText, setSearchText] = useState('');
  const [query] = useDebouncedValue(searchText.trim(), DEBOUNCE_MS);
  const search = useQuery({
    queryKey: ['addressSearch', query],
    queryFn: ({ signal }) => geocodeQueries(client, [query], null, signal),
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });
  const candidates = search.data?.[0].candidates ?? [];

  function selectCandidate(index: string): void {
    field.onChange(candidates[Number(index)]);
    setSearchText('');
    combobox.closeDropdown();
  }

  return (
    <Combobox
      store={combobox}
      size="md"
      shadow="md"
      onOptionSubmit={selectCandidate}
    >
      <Combobox.Target>
        <TextInput
          ref={field.ref}
          label={t('map.labels.start')}
          placeholder={t('dispatch.team.startPlaceholder')}
          leftSection={<FontAwesomeIcon icon={faFlag} />}
          rightSection={search.isFetching && <Loader size="xs" />}
          error={fieldState.error && t('dispatch.team.startError')}
          value={field.value ? formatCandidate(field.value) : searchText}
          onChange={event => {
            field.onChange(null);
            setSearchText(event.currentTarget.value);
            combobox.openDropdown();
          }}
          onFocus={() => combobox.openDropdown()}
          onBlur={() => combobox.closeDropdown()}
        />
      </Combobox.Target>
      <Combobox.Dropdown hidden={query === '' || search.isPending}>
        <Combobox.Options aria-label={t('dispatch.steps.addresses')}>
          {candidates.map((place, index) => (
            <Combobox.Option key={index} value={String(index)}>
              {formatCandidate(place)}
            </Combobox.Option>
          ))}
        </Combobox.Options>
        {candidates.length === 0 && (
          <Combobox.Empty>
            {search.error
              ? describeError(search.error)
              : t('shell.table.noMatches')}
          </Combobox.Empty>
        )}
      </Combobox.Dropdown>
    </Combobox>
  );
}
