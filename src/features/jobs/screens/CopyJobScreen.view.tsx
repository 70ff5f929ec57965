import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/common/DateTimeFields';
import { Banner } from '../../../components/ui';
import {
  selectStopsToCopy,
  type StopSelection,
} from '../../../domain/job/copyJob';
import type { Job } from '../../../domain/job/types';
import { type FormActions, FormScreen } from '../components/FormScreen';
import { JobNameField } from '../components/JobNameField';
import type { CopyFormValues } from '../formSchemas';

interface CopyJobScreenViewProps {
  job: Job;
  selection: StopSelection;
  control: Control<CopyFormValues>;
  actions: FormActions;
}

export function CopyJobScreenView({
  job,
  selection,
  control,
  actions,
}: CopyJobScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const name = useController({ control, name: 'name' });
  const date = useController({ control, name: 'date' });
  const count = selectStopsToCopy(job, selection).length;
  return (
    <FormScreen
      title={t(`jobActions.copy.titles.${selection}`)}
      subtitle={job.name}
      submitLabel={t('jobs.form.create')}
      isSubmitting={name.formState.isSubmitting}
      actions={actions}
    >
      <JobNameField
        value={name.field.value}
        isInvalid={name.fieldState.invalid}
        onChange={name.field.onChange}
      />
      <DateField
        label={t('jobs.form.date')}
        value={date.field.value}
        onChange={date.field.onChange}
      />
      <Banner
        tone="primary"
        icon={faClone}
        title={t('jobActions.copy.stopCount', { count })}
        message={t('jobActions.copy.explanation')}
      />
    </FormScreen>
  );
}
