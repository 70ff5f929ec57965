import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRef,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraPreviewProps } from '../photos';
import { savePhoto } from './savePhoto';

export function CameraPreview({
  ref,
  isActive,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto({ isFlashEnabled }) {
      const hasFlash = cameraRef.current?.controller?.device.hasFlash;
      const photo = await photoOutput.capturePhoto(
        { flashMode: isFlashEnabled && hasFlash ? 'on' : 'off' },
        {},
      );
      try {
        // The conversion applies the orientation at the time of capture.
        return await savePhoto(await photo.toImageAsync());
      } finally {
        photo.dispose();
      }
    },
  }));

  return (
    <Camera
      ref={cameraRef}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
