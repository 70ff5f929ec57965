import { Button, Chip, Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../../../src/components/common/joinDetails';
import type { ImportPreview } from '../../../../../src/domain/import/preview/importPreview';
import type { RowGroup } from '../../../../../src/domain/import/preview/rowGroups';
import type { ClassifiedRow } from '../../../../../src/domain/import/preview/types';
import type { RowResult } from '../../../../../src/domain/import/types';
import { useFormatter } from '../../../../../src/i18n/FormatterContext';
import { describeRow } from '../../../../../src/i18n/importMessages';
import { StatusBadge } from '../../../components/StatusBadge';
import { formatCandidate } from '../formatCandidate';

const TONE_BY_GROUP = {
  ready: 'success',
  check: 'warning',
  notFound: 'error',
  skipped: 'neutral',
} as const;

interface RowCellProps {
  classified: ClassifiedRow;
  preview: ImportPreview;
}

export function RowDetails({
  classified,
  preview,
}: RowCellProps): ReactElement {
  const { t } = useTranslation();
  const { rowNumber, draft, candidateIndex } = classified.row;
  const duplicate = classified.status === 'ok' && classified.duplicate;
  const candidates =
    'lookup' in classified && classified.lookup.status !== 'ok'
      ? classified.lookup.candidates
      : [];
  return (
    <Stack gap={0} maw={520} style={{ overflowWrap: 'anywhere' }}>
      <Text fw={600}>{draft.name || draft.address}</Text>
      <Text size="sm" c="dimmed">
        {describeRow(t, classified)}
      </Text>
      {duplicate && (
        <Text size="sm" c="warning">
          {t('stopImport.duplicates.row', { number: duplicate.number })}
        </Text>
      )}
      {candidates.length > 0 && (
        <Group
          role="radiogroup"
          aria-label={t('stopImport.rowNumber', { rowNumber })}
          gap={6}
          mt={6}
        >
          {candidates.map((place, index) => (
            <Chip
              key={index}
              type="radio"
              name={`row-${rowNumber}`}
              variant="outline"
              checked={index === candidateIndex}
              onChange={() => preview.pickCandidate(rowNumber, index)}
            >
              {formatCandidate(place)}
            </Chip>
          ))}
        </Group>
      )}
    </Stack>
  );
}

export function RowVisit({
  result,
}: {
  result: RowResult;
}): ReactElement | null {
  const { formatDuration, formatWindow } = useFormatter();
  if (result.kind !== 'valid') {
    return null;
  }
  const { dwellMin } = result.stop;
  return (
    <Text size="sm" c="dimmed" miw="max-content">
      {joinDetails([
        formatWindow(result.stop),
        dwellMin !== null && formatDuration(dwellMin * 60),
      ])}
    </Text>
  );
}

export function RowBadge({ group }: { group: RowGroup }): ReactElement | null {
  const { t } = useTranslation();
  return group === 'added' || group === 'dropped' ? null : (
    <StatusBadge
      tone={TONE_BY_GROUP[group]}
      label={t(`stopImport.groups.${group}`)}
    />
  );
}

export function RowActions({
  classified,
  preview,
  onEdit,
}: RowCellProps & { onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const { rowNumber, outcome, result } = classified.row;
  const isDiscarded = outcome === 'discarded';
  return (
    <Group gap="xs" wrap="nowrap" w="max-content" ml="auto">
      {result.kind !== 'skipped' && (
        <Button
          variant="subtle"
          color="neutral"
          size="sm"
          px="md"
          aria-label={t(
            `stopImport.preview.${isDiscarded ? 'restoreRow' : 'skipRow'}`,
            { rowNumber },
          )}
          onClick={() =>
            preview.setOutcome(
              [rowNumber],
              isDiscarded ? undefined : 'discarded',
            )
          }
        >
          {t(isDiscarded ? 'common.undo' : 'stopImport.preview.skip')}
        </Button>
      )}
      <Button
        variant="light"
        size="sm"
        px="md"
        aria-label={t('stopImport.preview.openEditor', { rowNumber })}
        onClick={onEdit}
      >
        {t('common.edit')}
      </Button>
    </Group>
  );
}
