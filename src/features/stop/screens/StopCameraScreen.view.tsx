import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CameraView } from '../../../components/common/CameraView';
import { Button } from '../../../components/ui';
import type { Media, Stop } from '../../../domain/job/types';
import { PhotoTile } from '../components/PhotoTile';
import { filterMedia } from '../stopMedia';
import { styles } from './StopCameraScreen.styles';

interface StopCameraScreenViewProps {
  stop: Stop;
  /** The number of photos taken since the camera opened. */
  savedCount: number;
  isActive: boolean;
  onCapture: (path: string) => unknown;
  onOpenPhoto: (photo: Media) => void;
  onClose: () => void;
}

export function StopCameraScreenView({
  stop,
  savedCount,
  onOpenPhoto,
  ...cameraProps
}: StopCameraScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const photos = filterMedia(stop, 'photo');
  return (
    <CameraView
      {...cameraProps}
      title={stop.place.label}
      hint={
        savedCount > 0
          ? t('media.photos.saved', { count: savedCount })
          : t('media.photos.cameraHint')
      }
      leading={
        photos.length > 0 && (
          <View style={styles.thumbnail}>
            <PhotoTile
              photo={photos[photos.length - 1]}
              number={photos.length}
              onPress={onOpenPhoto}
            />
          </View>
        )
      }
      trailing={
        savedCount > 0 && (
          <Button
            label={t('media.photos.finish')}
            onPress={cameraProps.onClose}
          />
        )
      }
    />
  );
}
