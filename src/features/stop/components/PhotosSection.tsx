import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';
import { filterMedia } from '../stopMedia';
import type { StopDetailProps } from '../types';
import { PermissionBanner } from './PermissionBanner';
import { AddPhotoTile, PhotoTile } from './PhotoTile';
import { PhotoUploadSummary } from './PhotoUploadSummary';

export function PhotosSection(props: StopDetailProps): ReactElement | null {
  const { t } = useTranslation();
  const { stop, canAddMedia, isDenied, isAddingPhotos } = props.state;
  const { openCamera, pickPhotos, openPhoto } = props.actions;
  const photos = filterMedia(stop, 'photo');
  if (photos.length === 0 && !canAddMedia) {
    return null;
  }
  return (
    <View>
      <SectionHeader
        title={t('media.photos.title')}
        count={photos.length || undefined}
      />
      <View style={styles.content}>
        <View style={styles.grid}>
          {canAddMedia && !isDenied.camera && (
            <View style={styles.cell}>
              <AddPhotoTile
                icon={faCamera}
                label={t('media.photos.camera')}
                onPress={openCamera}
              />
            </View>
          )}
          {canAddMedia && !isDenied.photos && (
            <View style={styles.cell}>
              <AddPhotoTile
                icon={faImages}
                label={t('media.photos.library')}
                isBusy={isAddingPhotos}
                onPress={pickPhotos}
              />
            </View>
          )}
          {photos.map((photo, index) => (
            <View key={photo.id} style={styles.cell}>
              <PhotoTile photo={photo} number={index + 1} onPress={openPhoto} />
            </View>
          ))}
        </View>
        <PhotoUploadSummary jobId={stop.jobId} photos={photos} />
        <PermissionBanner permission="camera" {...props} />
        <PermissionBanner permission="photos" {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
});
