import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, BottomBar, IconButton } from '../../../components/ui';
import type { Media } from '../../../domain/job/types';
import { useMediaFile } from '../../../hooks/useMediaFile';
import { useDescribeUpload } from '../hooks/useDescribeUpload';
import { DownloadFailure, UploadFailure } from './TransferFailures';

interface PhotoViewerFooterProps {
  jobId: string;
  photos: Media[];
  index: number;
  onSelectIndex: (index: number) => void;
}

export function PhotoViewerFooter({
  jobId,
  photos,
  index,
  onSelectIndex,
}: PhotoViewerFooterProps): ReactElement {
  const { t } = useTranslation();
  const photo = photos[index];
  const file = useMediaFile(photo);
  const describeUpload = useDescribeUpload();
  return (
    <BottomBar>
      {file.isError && <DownloadFailure file={file} />}
      {photo.uploadState === 'failed' && (
        <UploadFailure jobId={jobId} items={[photo]} />
      )}
      <View style={styles.controls}>
        <IconButton
          isFloating
          icon={faArrowLeft}
          label={t('media.photos.previous')}
          disabled={index === 0}
          onPress={() => onSelectIndex(index - 1)}
        />
        <View style={styles.uploadState}>
          <Badge {...describeUpload(photo)} />
        </View>
        <IconButton
          isFloating
          icon={faArrowRight}
          label={t('media.photos.next')}
          disabled={index === photos.length - 1}
          onPress={() => onSelectIndex(index + 1)}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  uploadState: { flex: 1, alignItems: 'center' },
});
