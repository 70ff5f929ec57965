import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { encodeCsv } from '../../../../../src/domain/import/writeCsv';
import { getDwellMin } from '../../../../../src/domain/job/stopQueries';
import { saveFile } from '../../../saveFile';
import type { Plan } from '../plan/types';

const COLUMNS = [
  'address',
  'name',
  'dwell',
  'windowStart',
  'windowEnd',
  'note',
  'lat',
  'lng',
] as const;

/** The file can be uploaded as the list of another dispatch. */
export function UnassignedDownloadButton({
  plan,
}: {
  plan: Plan;
}): ReactElement {
  const { t } = useTranslation();

  function downloadStops(): void {
    const headers = COLUMNS.map(field => t(`stopImport.fields.${field}`));
    const rows = plan.unassignedStops.map(({ stop, reason }) => [
      stop.place.address,
      stop.place.label,
      getDwellMin(stop, plan.settings.defaultDwellMin),
      stop.windowStart,
      stop.windowEnd,
      stop.entries[0]?.note ?? null,
      stop.place.lat,
      stop.place.lng,
      t(`dispatch.reasons.${reason}`),
    ]);
    saveFile(`${plan.settings.date} ${t('dispatch.review.unassigned')}.csv`, [
      encodeCsv([[...headers, t('jobFile.report.reason')], ...rows]),
    ]);
  }

  return (
    <Button
      variant="light"
      size="sm"
      leftSection={<FontAwesomeIcon icon={faDownload} />}
      onClick={downloadStops}
    >
      {t('dispatch.review.downloadUnassigned')}
    </Button>
  );
}
