import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { Box, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../../../src/components/common/joinDetails';
import { useFormatter } from '../../../../../src/i18n/FormatterContext';
import { IconTile } from '../../../components/IconTile';
import { ItemLabel } from '../../../components/ItemLabel';
import type { Plan } from '../plan/types';
import { SelectableStop, type StopSelection } from './SelectableStop';
import { UnassignedDownloadButton } from './UnassignedDownloadButton';

export function UnassignedHeader({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const count = plan.unassignedStops.length;
  return (
    <ItemLabel
      leading={<IconTile icon={faTriangleExclamation} tone="warning" />}
      title={t('dispatch.review.unassignedCount', { count })}
      caption={t('dispatch.review.unassignedHint')}
    />
  );
}

interface UnassignedStopsProps {
  plan: Plan;
  selection: StopSelection;
}

export function UnassignedStops({
  plan,
  selection,
}: UnassignedStopsProps): ReactElement {
  const { t } = useTranslation();
  const { formatWindow } = useFormatter();
  return (
    <>
      <Box px={20} pb="sm">
        <UnassignedDownloadButton plan={plan} />
      </Box>
      {plan.unassignedStops.map(({ stop, reason }) => (
        <SelectableStop key={stop.id} stopId={stop.id} selection={selection}>
          <Box miw={0}>
            <Text fw={600}>{stop.place.label}</Text>
            <Text size="sm" c="dimmed">
              {joinDetails([stop.place.address, formatWindow(stop)])}
            </Text>
            <Text size="sm" c="warning" fw={500}>
              {t(`dispatch.reasons.${reason}`)}
            </Text>
          </Box>
        </SelectableStop>
      ))}
    </>
  );
}
