import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraView } from '../../../components/common/CameraView';
import { showToast, useBackButton } from '../../../components/ui';
import {
  type DevicePermissionState,
  useDevicePermission,
} from '../../../hooks/useDevicePermission';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { usePermissions } from '../../../hooks/usePermissions';
import type { MainScreenProps } from '../../../navigation/types';
import { usePlatform } from '../../../services/ServicesContext';
import { ImportLocked } from '../components/ImportFallback';
import { useScannedLines } from '../hooks/useScannedLines';
import { getSelectedTexts } from '../scannedLines';
import type { PhotoSource } from '../types';
import { ScanStopsScreenView } from './ScanStopsScreen.view';

function createPhotoSource(
  permission: DevicePermissionState,
  onGranted: () => void,
): PhotoSource {
  return {
    isDenied: permission.status === 'denied',
    openSettings: permission.openSettings,
    async openSource() {
      if (await permission.requestAccess()) {
        onGranted();
      }
    },
  };
}

export function ScanStopsScreen({
  navigation,
  route,
}: MainScreenProps<'ScanStops'>): ReactElement {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const { photoLibrary } = usePlatform();
  const { canImport } = usePermissions();
  const cameraPermission = useDevicePermission('camera');
  const photosPermission = useDevicePermission('photos');
  const isScreenActive = useIsScreenActive();
  const { readPhoto, updateLine, ...scan } = useScannedLines();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  useDiscardGuard(useIsFocused() && scan.lines.length > 0);
  useBackButton(isCameraOpen, () => setIsCameraOpen(false));

  async function pickPhoto(): Promise<void> {
    try {
      for (const photoPath of await photoLibrary.pickPhotos(1)) {
        await readPhoto(photoPath);
      }
    } catch {
      showToast({ tone: 'error', message: t('stopImport.scan.failed') });
    }
  }

  if (!canImport) {
    return <ImportLocked onBack={navigation.goBack} />;
  }
  if (isCameraOpen) {
    return (
      <CameraView
        title={t('stopImport.scan.title')}
        hint={t('stopImport.scan.cameraHint')}
        isActive={isScreenActive}
        onClose={() => setIsCameraOpen(false)}
        onCapture={photoPath => {
          setIsCameraOpen(false);
          return readPhoto(photoPath);
        }}
      />
    );
  }
  return (
    <ScanStopsScreenView
      scan={scan}
      camera={createPhotoSource(cameraPermission, () => setIsCameraOpen(true))}
      library={createPhotoSource(photosPermission, pickPhoto)}
      onChangeLine={updateLine}
      onBack={navigation.goBack}
      onSubmit={() =>
        navigation.navigate('ImportPreview', {
          jobId,
          source: { kind: 'lines', lines: getSelectedTexts(scan.lines) },
        })
      }
    />
  );
}
