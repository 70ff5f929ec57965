import { Button, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../../../src/api/client';
import { joinDetails } from '../../../../../src/components/common/joinDetails';
import { useFormatter } from '../../../../../src/i18n/FormatterContext';
import { useAdminClient } from '../../../api/client';
import { ErrorBanner } from '../../../components/Banner';
import { DiscardDialog } from '../../../components/DiscardDialog';
import { hasStops, sendPlan } from '../plan/sendPlan';
import type { Plan } from '../plan/types';
import { StepFooter } from '../StepFooter';
import { MoveFooter } from './MoveFooter';
import { PlanFigures } from './PlanFigures';
import { PlanRoutes } from './PlanRoutes';
import { usePlannedRoutes } from './usePlannedRoutes';

interface ReviewStepProps {
  initialPlan: Plan;
  stopLimit: number;
  onBack: () => void;
  onSent: (plan: Plan, receipt: Schemas['SendReceipt']) => void;
}

export function ReviewStep({
  initialPlan,
  stopLimit,
  onBack,
  onSent,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const client = useAdminClient();
  // The plan after each move, latest last.
  const [editedPlans, setEditedPlans] = useState<Plan[]>([]);
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const [isConfirmingBack, setIsConfirmingBack] = useState(false);
  const plan = editedPlans.at(-1) ?? initialPlan;
  const routes = usePlannedRoutes(plan);
  const unassignedCount = plan.unassignedStops.length;
  const sendMutation = useMutation({
    mutationFn: (sentPlan: Plan) => sendPlan(client, sentPlan),
    onSuccess: (receipt, sentPlan) => onSent(sentPlan, receipt),
  });

  function applyMove(editedPlan: Plan): void {
    setEditedPlans([...editedPlans, editedPlan]);
    setSelectedIds(new Set());
  }

  return (
    <Stack gap="lg" inert={sendMutation.isPending}>
      <ErrorBanner error={sendMutation.error} />
      <PlanFigures
        routes={routes.filter(hasStops)}
        unassignedCount={unassignedCount}
      />
      <PlanRoutes
        plan={plan}
        routes={routes}
        selectedIds={selectedIds}
        onSelectionChange={setSelectedIds}
      />
      {selectedIds.size > 0 ? (
        <MoveFooter
          plan={plan}
          routes={routes}
          stopIds={selectedIds}
          stopLimit={stopLimit}
          onMoved={applyMove}
          onCancel={() => setSelectedIds(new Set())}
        />
      ) : (
        <StepFooter
          summary={joinDetails([
            plan.settings.name,
            formatDate(plan.settings.date),
            unassignedCount > 0 &&
              t('dispatch.review.leftOut', { count: unassignedCount }),
          ])}
          onBack={
            plan === initialPlan ? onBack : () => setIsConfirmingBack(true)
          }
        >
          {plan !== initialPlan && (
            <Button
              variant="subtle"
              onClick={() => setEditedPlans(editedPlans.slice(0, -1))}
            >
              {t('dispatch.review.undo')}
            </Button>
          )}
          <Button
            loading={sendMutation.isPending}
            onClick={() => sendMutation.mutate(plan)}
          >
            {t('dispatch.review.send', {
              count: routes.filter(hasStops).length,
            })}
          </Button>
        </StepFooter>
      )}
      {isConfirmingBack && (
        <DiscardDialog
          onDiscard={onBack}
          onCancel={() => setIsConfirmingBack(false)}
        />
      )}
    </Stack>
  );
}
