import { zodResolver } from '@hookform/resolvers/zod';
import {
  Button,
  Input,
  SegmentedControl,
  Stack,
  TextInput,
} from '@mantine/core';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { type Member, useSaveMember } from '../../api/members';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { DialogActions } from '../../components/DialogActions';
import { useToast } from '../../hooks/useToast';
import { emailSchema } from '../../validation';

const MAX_NAME_LENGTH = 60;
const ROLES = ['member', 'admin'] as const;

const memberSchema = z
  .object({
    name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
    email: emailSchema.or(z.literal('').transform(() => null)),
    role: z.enum(ROLES),
  })
  .refine(({ role, email }) => role === 'member' || email !== null, {
    path: ['email'],
  });

interface MemberDialogProps {
  /** The member to edit. Without it, the dialog adds a member. */
  member?: Member;
  onClose: () => void;
}

export function MemberDialog({
  member,
  onClose,
}: MemberDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const saveMutation = useSaveMember(member?.id);
  const {
    control,
    register,
    handleSubmit,
    formState: { errors },
  } = useForm({
    resolver: zodResolver(memberSchema),
    defaultValues: {
      name: member?.name ?? '',
      email: member?.email ?? '',
      role: member?.role ?? 'member',
    },
  });
  const roleField = useController({
    control,
    name: 'role',
    rules: { deps: 'email' },
  }).field;
  const isDemotion = member?.role === 'admin' && roleField.value === 'member';

  const submitForm = handleSubmit(values =>
    saveMutation.mutate(values, {
      onSuccess: ({ name }) => {
        toast.showSuccess(
          member ? t('shell.saved') : t('members.form.added', { name }),
        );
        onClose();
      },
    }),
  );

  return (
    <Dialog
      title={t(member ? 'members.edit' : 'members.add')}
      onClose={onClose}
    >
      <Stack component="form" gap="lg" onSubmit={submitForm}>
        <TextInput
          {...register('name')}
          label={t('members.form.name')}
          autoComplete="off"
          error={
            errors.name && t('members.form.nameError', { max: MAX_NAME_LENGTH })
          }
        />
        <Input.Wrapper
          size="md"
          label={t('members.role')}
          labelElement="div"
          description={t(`members.form.roleHints.${roleField.value}`)}
        >
          <SegmentedControl
            {...roleField}
            fullWidth
            aria-label={t('members.role')}
            data={ROLES.map(role => ({
              value: role,
              label: t(`members.roles.${role}`),
            }))}
          />
        </Input.Wrapper>
        <TextInput
          {...register('email')}
          label={t('shell.email.label')}
          inputMode="email"
          autoComplete="off"
          description={t(`members.form.emailHints.${roleField.value}`)}
          error={errors.email && t('shell.email.error')}
        />
        {isDemotion && !saveMutation.error && (
          <Banner tone="warning">{t('members.form.demotionWarning')}</Banner>
        )}
        <ErrorBanner error={saveMutation.error} />
        <DialogActions onCancel={onClose}>
          <Button type="submit" loading={saveMutation.isPending}>
            {t(member ? 'common.save' : 'members.add')}
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
