import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { Stop } from '../../../domain/job/types';
import { useDevicePermission } from '../../../hooks/useDevicePermission';
import { useSaveErrorToast } from '../../../hooks/useSaveErrorToast';
import type { MainNavigation } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { savePhotos } from '../stopMedia';
import type { MediaActions, MediaState } from '../types';
import { useDeleteMedia } from './useDeleteMedia';
import { useVoiceController } from './useVoiceController';

const MAX_PHOTOS_PER_SELECTION = 20;

export function useStopMedia(stop: Stop): {
  state: MediaState;
  actions: MediaActions;
} {
  const navigation = useNavigation<MainNavigation>();
  const services = useServices();
  const camera = useDevicePermission('camera');
  const photos = useDevicePermission('photos');
  const microphone = useDevicePermission('microphone');
  const voice = useVoiceController(stop);
  const deleteMedia = useDeleteMedia(stop.jobId);
  const params = { jobId: stop.jobId, stopId: stop.id };

  const libraryImport = useMutation({
    async mutationFn() {
      if (await photos.requestAccess()) {
        const { photoLibrary } = services.platform;
        const paths = await photoLibrary.pickPhotos(MAX_PHOTOS_PER_SELECTION);
        await savePhotos(services, stop, paths);
      }
    },
    onError: useSaveErrorToast(),
  });

  return {
    state: {
      isDenied: {
        camera: camera.status === 'denied',
        photos: photos.status === 'denied',
        microphone: microphone.status === 'denied',
      },
      isAddingPhotos: libraryImport.isPending,
      voiceStore: voice.store,
    },
    actions: {
      async openCamera() {
        if (await camera.requestAccess()) {
          navigation.navigate('StopCamera', params);
        }
      },
      pickPhotos: () => libraryImport.mutate(),
      openPhoto: ({ id }) =>
        navigation.navigate('PhotoViewer', { ...params, mediaId: id }),
      async startRecording() {
        if ((await microphone.requestAccess()) && navigation.isFocused()) {
          await voice.startRecording();
        }
      },
      stopRecording: () => voice.stopRecording('requested'),
      togglePlayback: voice.togglePlayback,
      async deleteClip(clip) {
        await voice.stopPlayback();
        await deleteMedia(clip);
      },
      openSettings: camera.openSettings,
    },
  };
}
