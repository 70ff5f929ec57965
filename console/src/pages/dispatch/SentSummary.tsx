import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { Button, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { Schemas } from '../../../../src/api/client';
import { EmptyState } from '../../components/EmptyState';
import { hasStops } from './plan/sendPlan';
import type { Plan } from './plan/types';
import { UnassignedDownloadButton } from './review/UnassignedDownloadButton';

interface SentSummaryProps {
  plan: Plan;
  receipt: Schemas['SendReceipt'];
  onRestart: () => void;
}

export function SentSummary({
  plan,
  receipt,
  onRestart,
}: SentSummaryProps): ReactElement {
  const { t } = useTranslation();
  const outcome = receipt.wasAlreadySent ? 'alreadySent' : 'sent';
  const count = plan.assignments.filter(hasStops).length;
  return (
    <EmptyState
      icon={faCheck}
      tone="success"
      title={t(`dispatch.${outcome}.title`, { count })}
      message={t(`dispatch.${outcome}.message`)}
      action={
        <Group gap="sm" justify="center">
          <Button variant="default" onClick={onRestart}>
            {t('board.newDispatch')}
          </Button>
          <Button component={Link} to={`/board?date=${plan.settings.date}`}>
            {t('dispatch.sent.openBoard')}
          </Button>
          {plan.unassignedStops.length > 0 && (
            <UnassignedDownloadButton plan={plan} />
          )}
        </Group>
      }
    />
  );
}
