import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobFileCard } from '../../../components/common/JobFileCard';
import { joinDetails } from '../../../components/common/joinDetails';
import { StopMarker } from '../../../components/common/StopMarker';
import { Banner, ListRow, Text } from '../../../components/ui';
import { getShortAddress } from '../../../domain/geo/shortAddress';
import { formatNumberRanges } from '../../../domain/import/preview/numberRanges';
import type { LimitedJob } from '../../../domain/jobFile/limitToScope';
import { CardList } from './CardList';

export function JobFileContent({
  job,
  droppedStops,
  droppedMediaCount,
}: LimitedJob): ReactElement {
  const { t } = useTranslation();
  return (
    <CardList
      items={[...job.stops, ...droppedStops]}
      getKey={stop => stop.id}
      renderRow={stop => {
        const isDropped = stop.seq >= job.stops.length;
        return (
          <ListRow
            leading={<StopMarker stop={stop} />}
            title={stop.place.label}
            titleColor={isDropped ? 'warning' : 'onSurface'}
            isTitleStrong
            subtitle={joinDetails([
              isDropped && t('stopImport.rowStatuses.dropped'),
              getShortAddress(stop.place),
            ])}
          />
        );
      }}
    >
      <JobFileCard job={job} />
      {droppedStops.length > 0 && (
        <Banner
          tone="warning"
          icon={faTriangleExclamation}
          title={t('jobFile.import.dropped', {
            count: droppedStops.length,
            stopNumbers: formatNumberRanges(
              droppedStops.map(stop => stop.seq + 1),
            ),
          })}
          message={t('common.stopLimit', {
            count: job.stops.length,
          })}
        />
      )}
      {droppedMediaCount > 0 && (
        <Banner
          tone="warning"
          icon={faImages}
          title={t('jobFile.import.mediaDropped')}
          message={t('jobFile.import.mediaDroppedReason')}
        />
      )}
      <Text variant="caption" color="onSurfaceVariant">
        {t('jobFile.import.explanation')}
      </Text>
    </CardList>
  );
}
