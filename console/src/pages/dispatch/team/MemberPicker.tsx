import {
  Button,
  Checkbox,
  Group,
  Input,
  Paper,
  Stack,
  Title,
} from '@mantine/core';
import { type ReactElement, useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../api/members';
import { MemberLabel } from '../../../components/MemberLabel';
import classes from '../CheckboxRow.module.css';
import { MAX_DISPATCH_MEMBER_COUNT } from '../plan/settings';
import type { SettingsForm } from './useSettingsForm';

interface MemberPickerProps extends Pick<SettingsForm, 'form'> {
  members: Member[];
}

export function MemberPicker({
  form,
  members,
}: MemberPickerProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'memberIds',
  });
  const memberIds = members.map(({ id }) => id);
  const selectedIds = memberIds.filter(id => field.value.includes(id));
  const areAllSelected = selectedIds.length === memberIds.length;

  // The selection saved by the previous dispatch can name a removed member.
  useEffect(() => {
    if (selectedIds.length < field.value.length) {
      field.onChange(selectedIds);
    }
  }, [field, selectedIds]);

  return (
    <Paper py={20} flex={1}>
      <Group justify="space-between" px={20} mb="sm">
        <Title order={2}>{t('members.title')}</Title>
        <Button
          variant="subtle"
          size="compact-md"
          onClick={() => field.onChange(areAllSelected ? [] : memberIds)}
        >
          {t(
            areAllSelected
              ? 'dispatch.clearSelection'
              : 'dispatch.team.selectAll',
          )}
        </Button>
      </Group>
      {fieldState.error && (
        <Input.Error role="alert" size="md" px={20} mb="sm">
          {t('dispatch.team.membersError', { max: MAX_DISPATCH_MEMBER_COUNT })}
        </Input.Error>
      )}
      <Checkbox.Group value={selectedIds} onChange={field.onChange}>
        <Stack gap={0} mah={400} pos="relative" style={{ overflowY: 'auto' }}>
          {members.map(({ id, name, role, deviceCount }) => (
            <label key={id} className={classes.row}>
              <Checkbox value={id} />
              <MemberLabel
                name={name}
                caption={
                  deviceCount > 0
                    ? t(`members.roles.${role}`)
                    : t('board.noPhone')
                }
              />
            </label>
          ))}
        </Stack>
      </Checkbox.Group>
    </Paper>
  );
}
