import { Button, Radio, Select, Stack, Text } from '@mantine/core';
import { type FormEvent, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIsoDate } from '../../../../src/domain/time/wallClock';
import { type CompanyJob, useReassignJob } from '../../api/jobs';
import { useMembers } from '../../api/members';
import { useToast } from '../../hooks/useToast';
import { ErrorBanner } from '../Banner';
import { DateField } from '../DateField';
import { Dialog } from '../Dialog';
import { DialogActions } from '../DialogActions';
import { listReassignableStops, listUnfinishedStops } from './stopLists';

const SELECTIONS = ['unfinished', 'all'] as const;

interface ReassignDialogProps {
  companyJob: CompanyJob;
  onClose: () => void;
}

export function ReassignDialog({
  companyJob: { job, path, memberName },
  onClose,
}: ReassignDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const membersQuery = useMembers();
  const mutation = useReassignJob(path);
  const stopCounts = {
    unfinished: listUnfinishedStops(job).length,
    all: listReassignableStops(job).length,
  };
  const today = formatIsoDate(new Date());
  const [date, setDate] = useState(job.date > today ? job.date : today);
  const [recipientId, setRecipientId] = useState<string | null>(null);
  const [selection, setSelection] = useState<(typeof SELECTIONS)[number]>(
    stopCounts.unfinished > 0 ? 'unfinished' : 'all',
  );

  function submitForm(event: FormEvent): void {
    event.preventDefault();
    if (recipientId) {
      mutation.mutate(
        { recipientId, selection, date },
        {
          onSuccess: ({ memberName: name }) => {
            toast.showSuccess(t('job.reassign.done', { name }));
            onClose();
          },
        },
      );
    }
  }

  return (
    <Dialog
      title={t('job.reassign.title', { name: job.name })}
      onClose={onClose}
    >
      <Stack component="form" gap="lg" onSubmit={submitForm}>
        <Stack role="radiogroup" aria-label={t('job.stops')}>
          {SELECTIONS.map(option => (
            <Radio
              key={option}
              name="selection"
              size="md"
              label={t(`job.reassign.${option}`, { count: stopCounts[option] })}
              checked={selection === option}
              disabled={stopCounts[option] === 0}
              onChange={() => setSelection(option)}
            />
          ))}
        </Stack>
        <Select
          searchable
          label={t('job.reassign.recipient')}
          placeholder={t('job.reassign.recipientPlaceholder')}
          nothingFoundMessage={t('shell.table.noMatches')}
          data={membersQuery.data?.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          value={recipientId}
          onChange={setRecipientId}
        />
        <DateField label={t('board.date')} value={date} onChange={setDate} />
        <Text size="sm" c="dimmed">
          {t('job.reassign.hint', { name: memberName })}
        </Text>
        <ErrorBanner error={mutation.error ?? membersQuery.error} />
        <DialogActions onCancel={onClose}>
          <Button
            type="submit"
            disabled={!recipientId}
            loading={mutation.isPending}
          >
            {t('job.reassign.action')}
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
