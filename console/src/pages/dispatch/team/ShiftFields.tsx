import {
  Paper,
  SimpleGrid,
  Stack,
  Switch,
  TextInput,
  Title,
} from '@mantine/core';
import { TimePicker } from '@mantine/dates';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_DWELL_MIN,
  MAX_JOB_NAME_LENGTH,
} from '../../../../../src/domain/job/limits';
import { DateField } from '../../../components/DateField';
import { StartPointField } from './StartPointField';
import type { SettingsForm } from './useSettingsForm';

const TIME_FIELDS = ['departureTime', 'latestFinishTime'] as const;

export function ShiftFields({
  form,
}: Pick<SettingsForm, 'form'>): ReactElement {
  const { t } = useTranslation();
  const { control, register } = form;
  const { errors } = form.formState;
  return (
    <Paper p={20}>
      <Stack gap="lg">
        <Title order={2}>{t('dispatch.team.day')}</Title>
        <SimpleGrid cols={2}>
          <TextInput
            {...register('name')}
            label={t('dispatch.team.name')}
            autoComplete="off"
            error={
              errors.name &&
              t('members.form.nameError', { max: MAX_JOB_NAME_LENGTH })
            }
          />
          <Controller
            control={control}
            name="date"
            render={({ field: { value, onChange } }) => (
              <DateField
                label={t('board.date')}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </SimpleGrid>
        <StartPointField form={form} />
        <Controller
          control={control}
          name="returnsToStart"
          render={({ field: { value, onChange } }) => (
            <Switch
              label={t('dispatch.team.returnsToStart')}
              checked={value}
              onChange={onChange}
            />
          )}
        />
        <SimpleGrid cols={2}>
          {TIME_FIELDS.map(name => {
            const label = t(`dispatch.team.${name}`);
            return (
              <Controller
                key={name}
                control={control}
                name={name}
                render={({ field: { value, onChange } }) => (
                  <TimePicker
                    size="md"
                    label={label}
                    hoursInputLabel={t('dispatch.team.hours', { label })}
                    minutesInputLabel={t('dispatch.team.minutes', { label })}
                    error={errors[name] && t(`dispatch.team.${name}Error`)}
                    value={value}
                    onChange={time => onChange(time.slice(0, 'HH:mm'.length))}
                  />
                )}
              />
            );
          })}
        </SimpleGrid>
        <TextInput
          {...register('defaultDwellMin', { valueAsNumber: true })}
          inputMode="numeric"
          autoComplete="off"
          label={t('dispatch.team.defaultDwell')}
          description={t('dispatch.team.defaultDwellHint')}
          error={
            errors.defaultDwellMin &&
            t('common.dwellField.error', { max: MAX_DWELL_MIN })
          }
        />
      </Stack>
    </Paper>
  );
}
