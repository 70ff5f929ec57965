import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/ui';
import { MAX_JOB_NAME_LENGTH } from '../../../domain/job/limits';

interface JobNameFieldProps {
  value: string;
  isInvalid: boolean;
  onChange: (name: string) => void;
}

export function JobNameField({
  value,
  isInvalid,
  onChange,
}: JobNameFieldProps): ReactElement {
  const { t } = useTranslation();
  const error = t('common.nameError', { max: MAX_JOB_NAME_LENGTH });
  return (
    <TextField
      label={t('jobs.form.name')}
      error={isInvalid ? error : undefined}
      selectTextOnFocus
      enterKeyHint="done"
      value={value}
      onChangeText={onChange}
    />
  );
}
