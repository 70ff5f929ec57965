import type { Ref } from 'react';

// Every photo path below names a JPEG in TEMPORARY_DIRECTORY whose long side is
// at most MAX_PHOTO_SIDE_PX.

export interface CameraHandle {
  /** Returns the path of the photo. */
  capturePhoto(options: { isFlashEnabled: boolean }): Promise<string>;
}

/** The viewfinder fills its parent. The app draws the controls. */
export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  /** False while the screen is covered or the app is in the background. */
  isActive: boolean;
  onError: (error: Error) => void;
}

export interface PhotoLibrary {
  /** Returns the paths of the chosen photos; none when the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
}

export interface TextRecognizer {
  /** Returns the Korean and Latin text lines of a photo, top to bottom. */
  recognizeLines(photoPath: string): Promise<string[]>;
}
