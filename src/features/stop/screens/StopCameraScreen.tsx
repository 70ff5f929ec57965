import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LockedScreen } from '../../../components/common/LockedScreen';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import type {
  MainNavigation,
  MainScreenProps,
} from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { StopLoader } from '../components/StopLoader';
import { useStopPermissions } from '../hooks/useStopPermissions';
import { savePhotos } from '../stopMedia';
import type { LoadedStop } from '../types';
import { StopCameraScreenView } from './StopCameraScreen.view';

function StopCamera({ job, stop }: LoadedStop): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<MainNavigation>();
  const services = useServices();
  const isScreenActive = useIsScreenActive();
  const { canAddMedia } = useStopPermissions(job);
  const [savedCount, setSavedCount] = useState(0);

  if (!canAddMedia) {
    return (
      <LockedScreen
        title={t('media.scopeOff.title')}
        message={t('media.scopeOff.message')}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <StopCameraScreenView
      stop={stop}
      savedCount={savedCount}
      isActive={isScreenActive}
      onCapture={async path => {
        await savePhotos(services, stop, [path]);
        setSavedCount(count => count + 1);
      }}
      onOpenPhoto={({ id }) =>
        navigation.navigate('PhotoViewer', {
          jobId: job.id,
          stopId: stop.id,
          mediaId: id,
        })
      }
      onClose={() => navigation.goBack()}
    />
  );
}

/** The caller obtains the camera permission first. */
export function StopCameraScreen({
  route,
}: MainScreenProps<'StopCamera'>): ReactElement {
  return (
    <StopLoader
      params={route.params}
      renderStop={loadedStop => <StopCamera {...loadedStop} />}
    />
  );
}
