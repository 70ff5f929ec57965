import {
  Button,
  NumberInput,
  Paper,
  SegmentedControl,
  Stack,
  Switch,
  Text,
} from '@mantine/core';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  type CompanySettings,
  useSaveCompanySettings,
} from '../../api/company';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useDescribeError } from '../../hooks/useDescribeError';
import { useToast } from '../../hooks/useToast';
import classes from './Settings.module.css';
import { SettingRow, SettingsSection } from './SettingsSection';

const SCOPE_FLAGS = ['allowsImport', 'allowsMedia', 'allowsShare'] as const;
const EXPORT_AUDIENCES = ['nobody', 'admins', 'everyone'] as const;
const NUMBER_SETTINGS = [
  { name: 'maxStopsPerJob', min: 1, max: 1000, decimalScale: 0 },
  { name: 'travelTimeFactor', min: 0.5, max: 3, decimalScale: 2 },
] as const;

export function SettingsForm({
  settings,
}: {
  settings: CompanySettings;
}): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const describeError = useDescribeError();
  const saveMutation = useSaveCompanySettings();
  const { control, handleSubmit, reset, formState } = useForm({
    values: settings,
    // Another admin's change updates only the fields that are not being edited.
    resetOptions: { keepDirtyValues: true },
  });

  function resetForm(values: CompanySettings): void {
    reset(values, { keepDirtyValues: false });
    saveMutation.reset();
  }

  const submitForm = handleSubmit(values =>
    saveMutation.mutate(values, {
      onSuccess: company => {
        resetForm(company.settings);
        toast.showSuccess(t('shell.saved'));
      },
    }),
  );

  return (
    <Stack component="form" gap="xl" onSubmit={submitForm}>
      <SettingsSection title={t('company.scopeTitle')}>
        {SCOPE_FLAGS.map(name => (
          <SettingRow key={name} name={name}>
            <Controller
              control={control}
              name={name}
              render={({ field: { value, ...field } }) => (
                <Switch {...field} id={name} checked={value} />
              )}
            />
          </SettingRow>
        ))}
        <SettingRow name="exportAudience">
          <Controller
            control={control}
            name="exportAudience"
            render={({ field }) => (
              <SegmentedControl
                {...field}
                aria-label={t('company.settings.exportAudience.label')}
                data={EXPORT_AUDIENCES.map(value => ({
                  value,
                  label: t(`company.exportAudiences.${value}`),
                }))}
              />
            )}
          />
        </SettingRow>
      </SettingsSection>
      <SettingsSection title={t('company.planningTitle')}>
        {NUMBER_SETTINGS.map(({ name, min, max, decimalScale }) => (
          <SettingRow key={name} name={name}>
            <Controller
              control={control}
              name={name}
              rules={{ required: true, min, max }}
              render={({ field, fieldState }) => (
                <NumberInput
                  {...field}
                  id={name}
                  w={160}
                  hideControls
                  allowNegative={false}
                  allowedDecimalSeparators={['.', ',']}
                  decimalScale={decimalScale}
                  error={
                    fieldState.error && t('company.rangeError', { min, max })
                  }
                />
              )}
            />
          </SettingRow>
        ))}
      </SettingsSection>
      {formState.isDirty && (
        <Paper shadow="md" className={classes.saveBar}>
          <Text
            role="status"
            flex={1}
            fw={600}
            c={saveMutation.error ? 'error' : undefined}
          >
            {saveMutation.error
              ? describeError(saveMutation.error)
              : t('company.unsavedChanges')}
          </Text>
          <Button variant="default" onClick={() => resetForm(settings)}>
            {t('common.cancel')}
          </Button>
          <Button type="submit" loading={saveMutation.isPending}>
            {t('company.save')}
          </Button>
          <UnsavedChangesGuard />
        </Paper>
      )}
    </Stack>
  );
}
