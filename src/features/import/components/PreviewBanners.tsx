import { faCirclePause } from '@fortawesome/free-solid-svg-icons/faCirclePause';
import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import {
  getRowNumbers,
  isRowUnreachable,
} from '../../../domain/import/preview/classifyRows';
import type { ImportPreviewState } from '../../../domain/import/preview/importPreview';
import { formatNumberRanges } from '../../../domain/import/preview/numberRanges';

interface PreviewBannersProps {
  state: ImportPreviewState;
  maxStopCount: number;
  isShowingDropped: boolean;
  onToggleDropped: () => void;
  onGeocode: () => void;
}

export function PreviewBanners({
  state: { rows, counts, isGeocoding },
  maxStopCount,
  isShowingDropped,
  onToggleDropped,
  onGeocode,
}: PreviewBannersProps): ReactElement {
  const { t } = useTranslation();
  const isUnreachable = rows.some(
    ({ status, row }) => status === 'failed' && isRowUnreachable(row),
  );
  return (
    <>
      {isUnreachable && (
        <Banner
          tone="error"
          icon={faPlugCircleXmark}
          title={t('stopImport.preview.unreachableTitle')}
          message={t('stopImport.preview.unreachableMessage')}
          action={{ label: t('common.retry'), onPress: onGeocode }}
        />
      )}
      {counts.pending > 0 && !isGeocoding && (
        <Banner
          tone="primary"
          icon={faCirclePause}
          title={t('stopImport.preview.paused', { count: counts.pending })}
          action={{ label: t('stopImport.preview.resume'), onPress: onGeocode }}
        />
      )}
      {counts.dropped > 0 && (
        <Banner
          tone="warning"
          icon={faTriangleExclamation}
          title={t('stopImport.preview.dropped', {
            count: counts.dropped,
            rowNumbers: formatNumberRanges(getRowNumbers(rows, 'dropped')),
          })}
          message={t('common.stopLimit', { count: maxStopCount })}
          action={{
            label: t(
              `stopImport.preview.${isShowingDropped ? 'showAll' : 'show'}`,
            ),
            onPress: onToggleDropped,
          }}
        />
      )}
    </>
  );
}
