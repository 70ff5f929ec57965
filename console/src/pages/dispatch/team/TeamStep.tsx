import { Button, SimpleGrid, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { joinDetails } from '../../../../../src/components/common/joinDetails';
import type { ImportPreview } from '../../../../../src/domain/import/preview/importPreview';
import { useAdminClient } from '../../../api/client';
import { useMembers } from '../../../api/members';
import { QueryContent } from '../../../components/QueryContent';
import { createPlan } from '../plan/createPlan';
import type { DispatchSettings } from '../plan/settings';
import type { Plan } from '../plan/types';
import { StepFooter } from '../StepFooter';
import { MemberPicker } from './MemberPicker';
import { PlanningDialog } from './PlanningDialog';
import { ShiftFields } from './ShiftFields';
import type { SettingsForm } from './useSettingsForm';

interface TeamStepProps extends SettingsForm {
  preview: ImportPreview;
  onBack: () => void;
  onPlanned: (plan: Plan) => void;
}

export function TeamStep({
  form,
  saveDefaults,
  preview,
  onBack,
  onPlanned,
}: TeamStepProps): ReactElement {
  const { t } = useTranslation();
  const client = useAdminClient();
  const membersQuery = useMembers();
  const { rows, counts } = useStore(preview.store);
  const [progress, setProgress] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  const mutation = useMutation({
    mutationFn: (settings: DispatchSettings) =>
      createPlan(client, rows, settings, {
        signal: abortControllerRef.current?.signal,
        onProgress: setProgress,
      }),
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const startPlanning = form.handleSubmit(settings => {
    abortControllerRef.current = new AbortController();
    setProgress(null);
    saveDefaults(settings);
    mutation.mutate(settings, { onSuccess: onPlanned });
  });

  function cancelPlanning(): void {
    abortControllerRef.current?.abort();
    mutation.reset();
  }

  return (
    <Stack component="form" gap="lg" onSubmit={startPlanning}>
      <SimpleGrid cols={{ base: 1, md: 2 }} spacing="lg">
        <ShiftFields form={form} />
        <Stack gap="lg">
          <QueryContent query={membersQuery}>
            {members => <MemberPicker form={form} members={members} />}
          </QueryContent>
        </Stack>
      </SimpleGrid>
      <StepFooter
        summary={joinDetails([
          t('jobFile.stopCount', { count: counts.ok }),
          t('dispatch.team.memberCount', {
            count: form.watch('memberIds').length,
          }),
        ])}
        onBack={onBack}
      >
        <Button type="submit">{t('dispatch.team.submit')}</Button>
      </StepFooter>
      {!mutation.isIdle && (
        <PlanningDialog
          progress={progress}
          error={mutation.error}
          onRetry={startPlanning}
          onCancel={cancelPlanning}
        />
      )}
    </Stack>
  );
}
