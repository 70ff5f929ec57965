import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeMediaCounts } from '../../../components/common/JobFileCard';
import { Banner, IconTile, ListCard, ListRow } from '../../../components/ui';
import { FileError } from '../../../domain/files/FileError';
import type { Job, Media } from '../../../domain/job/types';
import { describeFileError } from '../../../i18n/importMessages';
import { StorageFullError } from '../../../platform/files';

function describeExportError(t: TFunction, error: unknown): string {
  if (error instanceof StorageFullError) {
    return t('common.errors.storageFull');
  }
  return error instanceof FileError
    ? `${describeFileError(t, error)} ${t('jobFile.export.limitHint')}`
    : t('jobFile.export.failedMessage');
}

export function ExportFailure({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="error"
      icon={faTriangleExclamation}
      title={t('jobFile.export.failedTitle')}
      message={describeExportError(t, error)}
    />
  );
}

interface MissingMediaProps {
  job: Job;
  media: Media[];
}

/** Names the stops whose files could not be downloaded. */
export function MissingMedia({ job, media }: MissingMediaProps): ReactElement {
  const { t } = useTranslation();
  const stopIds = new Set(media.map(item => item.stopId));
  return (
    <>
      <Banner
        tone="warning"
        icon={faCloudArrowDown}
        title={t('jobFile.export.missing', { count: media.length })}
        message={t('jobFile.export.missingMessage')}
      />
      <ListCard>
        {job.stops
          .filter(stop => stopIds.has(stop.id))
          .map(stop => (
            <ListRow
              key={stop.id}
              leading={<IconTile tone="warning" icon={faImages} />}
              title={stop.place.label}
              subtitle={describeMediaCounts(
                t,
                media.filter(item => item.stopId === stop.id),
              )}
            />
          ))}
      </ListCard>
    </>
  );
}
