import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../components/common/joinDetails';
import { Badge, ListCard } from '../../../components/ui';
import { formatNumberRanges } from '../../../domain/import/preview/numberRanges';
import type { Media } from '../../../domain/job/types';
import { spacing } from '../../../theme/tokens';
import { useDescribeUpload } from '../hooks/useDescribeUpload';
import { UploadFailure } from './TransferFailures';

function groupPhotos(photos: Media[], field: keyof Media): Media[][] {
  const values = new Set(photos.map(photo => photo[field]));
  return [...values].map(value =>
    photos.filter(photo => photo[field] === value),
  );
}

interface PhotoUploadSummaryProps {
  jobId: string;
  photos: Media[];
}

/** Explains in words the state icons of the photos that the server lacks. */
export function PhotoUploadSummary({
  jobId,
  photos,
}: PhotoUploadSummaryProps): ReactElement {
  const { t } = useTranslation();
  const describeUpload = useDescribeUpload();
  const failedPhotos = photos.filter(photo => photo.uploadState === 'failed');
  const pendingPhotos = photos.filter(
    photo => photo.uploadState !== 'failed' && photo.remoteKey === null,
  );
  return (
    <>
      {pendingPhotos.length > 0 && (
        <View style={styles.badges}>
          {groupPhotos(pendingPhotos, 'uploadState').map(group => {
            const { label, ...appearance } = describeUpload(group[0]);
            return (
              <Badge
                key={label}
                label={joinDetails([label, String(group.length)])}
                {...appearance}
              />
            );
          })}
        </View>
      )}
      {failedPhotos.length > 0 && (
        <ListCard>
          {groupPhotos(failedPhotos, 'uploadErrorCode').map(group => (
            <UploadFailure
              key={group[0].id}
              jobId={jobId}
              items={group}
              title={t('media.photos.uploadFailed', {
                count: group.length,
                numbers: formatNumberRanges(
                  group.map(photo => photos.indexOf(photo) + 1),
                ),
              })}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
