import { Button, Checkbox, Select, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCompany } from '../../api/company';
import type { LinkCodeCreation } from '../../api/linkCodes';
import type { Member } from '../../api/members';
import { Banner, ErrorBanner } from '../Banner';
import { DialogActions } from '../DialogActions';

const MAX_VISIBLE_OPTIONS = 100;

interface LinkCodeFormProps {
  members: Member[];
  initialMemberId?: string;
  creation: LinkCodeCreation;
  onCancel: () => void;
}

export function LinkCodeForm({
  members,
  initialMemberId = '',
  creation,
  onCancel,
}: LinkCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const company = useCompany().data;
  const { control, register, handleSubmit } = useForm({
    defaultValues: { memberId: initialMemberId, sendMail: false },
  });
  const { field, fieldState } = useController({
    control,
    name: 'memberId',
    rules: { required: true },
  });
  const member = members.find(({ id }) => id === field.value);
  const hasEmail = Boolean(member?.email);
  const areSeatsFull = company && company.seatsUsed >= company.seatsAllowed;

  const submitForm = handleSubmit(({ memberId, sendMail }) =>
    creation.mutate({ memberId, sendMail: sendMail && hasEmail }),
  );

  return (
    <Stack component="form" gap="lg" onSubmit={submitForm}>
      <Text c="dimmed">{t('linkCodes.form.hint')}</Text>
      <Select
        {...field}
        label={t('members.member')}
        placeholder={t('linkCodes.form.chooseMember')}
        data={members.map(({ id, name }) => ({ value: id, label: name }))}
        searchable
        openOnFocus={false}
        allowDeselect={false}
        checkIconPosition="right"
        limit={MAX_VISIBLE_OPTIONS}
        nothingFoundMessage={t('shell.table.noMatches')}
        error={fieldState.error && t('linkCodes.form.memberError')}
      />
      <Checkbox
        {...register('sendMail')}
        size="md"
        radius="sm"
        iconColor="var(--color-onPrimary)"
        disabled={!hasEmail}
        label={t('linkCodes.form.sendMail')}
        description={member && (member.email ?? t('errors.email_missing'))}
      />
      {areSeatsFull && member?.deviceCount === 0 && (
        <Banner tone="warning">{t('linkCodes.form.seatsFull')}</Banner>
      )}
      <ErrorBanner error={creation.error} />
      <DialogActions onCancel={onCancel}>
        <Button type="submit" loading={creation.isPending}>
          {t('linkCodes.form.submit')}
        </Button>
      </DialogActions>
    </Stack>
  );
}
