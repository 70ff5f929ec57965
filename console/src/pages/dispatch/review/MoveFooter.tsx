import { faCircle } from '@fortawesome/free-solid-svg-icons/faCircle';
import { faShare } from '@fortawesome/free-solid-svg-icons/faShare';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Button, Menu, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../../src/i18n/FormatterContext';
import { useAdminClient } from '../../../api/client';
import { useToast } from '../../../hooks/useToast';
import { listStopsAfterMove, type Move, moveStops } from '../plan/moveStops';
import type { Plan } from '../plan/types';
import { StepFooter } from '../StepFooter';
import type { PlannedRoute } from './usePlannedRoutes';

interface MoveFooterProps {
  plan: Plan;
  routes: PlannedRoute[];
  stopIds: ReadonlySet<string>;
  stopLimit: number;
  onMoved: (plan: Plan) => void;
  onCancel: () => void;
}

export function MoveFooter({
  plan,
  routes,
  stopIds,
  stopLimit,
  onMoved,
  onCancel,
}: MoveFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatScheduleTime } = useFormatter();
  const client = useAdminClient();
  const toast = useToast();
  const mutation = useMutation({
    mutationFn: (move: Move) => moveStops(client, plan, move),
    onError: toast.showError,
  });

  function renderRecipient(route: PlannedRoute): ReactElement {
    const move = { stopIds, recipientId: route.memberId };
    const stopCount = listStopsAfterMove(plan, route, move).length;
    const time = formatScheduleTime(route.schedule.finishTimeS);
    return (
      <Menu.Item
        key={route.memberId}
        disabled={stopCount > stopLimit || stopCount === route.job.stops.length}
        leftSection={
          <FontAwesomeIcon icon={faCircle} size="sm" color={route.color} />
        }
        onClick={() => mutation.mutate(move, { onSuccess: onMoved })}
      >
        {route.memberName}
        <Text size="sm" c="dimmed">
          {stopCount > stopLimit
            ? t('stopImport.rowStatuses.dropped')
            : t('board.finish', { time })}
        </Text>
      </Menu.Item>
    );
  }

  return (
    <StepFooter
      summary={t('dispatch.review.selectedCount', { count: stopIds.size })}
      backLabel={t('dispatch.clearSelection')}
      onBack={onCancel}
    >
      <Menu position="top-end" width={280}>
        <Menu.Target>
          <Button
            leftSection={<FontAwesomeIcon icon={faShare} />}
            loading={mutation.isPending}
          >
            {t('dispatch.review.move')}
          </Button>
        </Menu.Target>
        <Menu.Dropdown mah={400} style={{ overflowY: 'auto' }}>
          {routes.map(renderRecipient)}
        </Menu.Dropdown>
      </Menu>
    </StepFooter>
  );
}
