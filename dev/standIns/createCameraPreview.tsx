import { type ComponentType, useImperativeHandle, useState } from 'react';
import type { FileStore } from '../../src/platform/files';
import type { CameraPreviewProps } from '../../src/platform/photos';
import { encodePhoto } from './encodePhoto';
import { getSamplePhotoUrl } from './samplePhotos';
import { writeTemporaryFile } from './temporaryFiles';

/** The viewfinder shows a sample picture, and the next one after a capture. */
export function createCameraPreview(
  files: FileStore,
): ComponentType<CameraPreviewProps> {
  let captureCount = 0;

  return function CameraPreview({ ref }) {
    const [photoUrl, setPhotoUrl] = useState(getSamplePhotoUrl(captureCount));

    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        const photo = await encodePhoto(photoUrl);
        captureCount += 1;
        setPhotoUrl(getSamplePhotoUrl(captureCount));
        return writeTemporaryFile(files, photo);
      },
    }));

    return (
      <div
        style={{
          position: 'absolute',
          inset: 0,
          background: `center / cover url(${photoUrl})`,
        }}
      />
    );
  };
}
