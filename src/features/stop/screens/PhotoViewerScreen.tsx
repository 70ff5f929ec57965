import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import type { MainScreenProps } from '../../../navigation/types';
import { StopLoader } from '../components/StopLoader';
import { useDeleteMedia } from '../hooks/useDeleteMedia';
import { useStopPermissions } from '../hooks/useStopPermissions';
import { filterMedia } from '../stopMedia';
import type { LoadedStop } from '../types';
import { PhotoViewerScreenView } from './PhotoViewerScreen.view';

function PhotoViewer({
  job,
  stop,
  initialId,
}: LoadedStop & { initialId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { canEdit } = useStopPermissions(job);
  const deleteMedia = useDeleteMedia(job.id);
  const [selection, setSelection] = useState({ id: initialId, index: 0 });
  const photos = filterMedia(stop, 'photo');
  const isEmpty = photos.length === 0;

  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  if (isEmpty) {
    return null;
  }
  // The photo that takes the index of a deleted one becomes the selection.
  const selectedIndex = photos.findIndex(({ id }) => id === selection.id);
  const fallbackIndex = Math.min(selection.index, photos.length - 1);
  return (
    <PhotoViewerScreenView
      jobId={job.id}
      photos={photos}
      index={selectedIndex === -1 ? fallbackIndex : selectedIndex}
      onIndexChange={index => setSelection({ id: photos[index].id, index })}
      onDelete={canEdit ? deleteMedia : undefined}
      onBack={navigation.goBack}
    />
  );
}

export function PhotoViewerScreen({
  route: { params },
}: MainScreenProps<'PhotoViewer'>): ReactElement {
  return (
    <StopLoader
      params={params}
      renderStop={loadedStop => (
        <PhotoViewer {...loadedStop} initialId={params.mediaId} />
      )}
    />
  );
}
