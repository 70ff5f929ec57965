import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { AppBar, IconButton, Screen } from '../../../components/ui';
import type { Media } from '../../../domain/job/types';
import { useFormatter } from '../../../i18n/FormatterContext';
import { ThemeContext } from '../../../theme/ThemeContext';
import { PhotoPager } from '../components/PhotoPager';
import { PhotoViewerFooter } from '../components/PhotoViewerFooter';

interface PhotoViewerScreenViewProps {
  jobId: string;
  photos: Media[];
  index: number;
  onIndexChange: (index: number) => void;
  /** Without it, the viewer is read-only. */
  onDelete?: (photo: Media) => void;
  onBack: () => void;
}

export function PhotoViewerScreenView({
  jobId,
  photos,
  index,
  onIndexChange,
  onDelete,
  onBack,
}: PhotoViewerScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const pagerRef = useRef<GalleryRefType>(null);
  const photo = photos[index];
  return (
    <ThemeContext value="dark">
      <StatusBar barStyle="light-content" />
      <Screen background="mediaBackground">
        <AppBar
          title={t('media.photos.position', {
            number: index + 1,
            total: photos.length,
          })}
          subtitle={formatInstant(photo.createdAt)}
          onBack={onBack}
          actions={
            onDelete && (
              <IconButton
                icon={faTrash}
                label={t('media.photos.delete')}
                onPress={() => onDelete(photo)}
              />
            )
          }
        />
        <PhotoPager
          ref={pagerRef}
          photos={photos}
          index={index}
          onIndexChange={onIndexChange}
        />
        <PhotoViewerFooter
          jobId={jobId}
          photos={photos}
          index={index}
          onSelectIndex={newIndex => pagerRef.current?.setIndex(newIndex)}
        />
      </Screen>
    </ThemeContext>
  );
}
