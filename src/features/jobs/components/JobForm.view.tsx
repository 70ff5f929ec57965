import type { ReactElement } from 'react';
import { type Control, Controller, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  DateField,
  TimeField,
} from '../../../components/common/DateTimeFields';
import { DwellField } from '../../../components/common/DwellField';
import { FieldError } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';
import type { JobFormInput, JobFormOutput } from '../formSchemas';
import { type EndpointActions, EndpointsCard } from './EndpointsCard';
import { FieldPair } from './FieldPair';
import { type FormActions, FormScreen } from './FormScreen';
import { JobNameField } from './JobNameField';

interface JobFormViewProps {
  mode: 'create' | 'edit';
  control: Control<JobFormInput, unknown, JobFormOutput>;
  actions: FormActions & EndpointActions;
}

export function JobFormView({
  mode,
  control,
  actions,
}: JobFormViewProps): ReactElement {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <FormScreen
      title={t(mode === 'create' ? 'jobs.newJob' : 'jobs.form.detailsTitle')}
      submitLabel={t(mode === 'create' ? 'jobs.form.create' : 'common.save')}
      isSubmitting={isSubmitting}
      actions={actions}
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <JobNameField
            value={field.value}
            isInvalid={fieldState.invalid}
            onChange={field.onChange}
          />
        )}
      />
      <FieldPair>
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <DateField
              label={t('jobs.form.date')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="departureTime"
          render={({ field }) => (
            <TimeField
              label={t('jobs.form.departureTime')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </FieldPair>
      <View style={styles.endpoints}>
        <Controller
          control={control}
          name="endpoints"
          render={({ field }) => (
            <EndpointsCard endpoints={field.value} actions={actions} />
          )}
        />
        {errors.endpoints && <FieldError message={t('jobs.form.startError')} />}
      </View>
      <Controller
        control={control}
        name="defaultDwellMin"
        render={({ field }) => (
          <DwellField
            label={t('jobs.form.defaultDwell')}
            hint={t('jobs.form.defaultDwellHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ endpoints: { gap: spacing.sm } });
