import type { FileStore } from '../../src/platform/files';
import type { Platform } from '../../src/platform/types';
import { createFakePlatform } from '../../testing/createFakePlatform';
import { loadSqlJs } from '../browser/loadSqlJs';
import { createCameraPreview } from '../standIns/createCameraPreview';
import { DateTimePicker } from '../standIns/DateTimePicker';
import { MapWebView } from '../standIns/MapWebView';
import { getSamplePhotoUrl } from '../standIns/samplePhotos';

/** Every path shows a sample photo, except one that contains "missing". */
function addSamplePhotos(files: FileStore): FileStore {
  const urlsByPath = new Map<string, string>();
  return {
    ...files,
    hasFile: async path => !path.includes('missing'),
    getUri(path) {
      const url = urlsByPath.get(path) ?? getSamplePhotoUrl(urlsByPath.size);
      urlsByPath.set(path, url);
      return url;
    },
  };
}

/** Returns the tests' fake platform, with the stand-ins that draw something. */
export async function createStoryPlatform(): Promise<Platform> {
  await loadSqlJs();
  const platform = await createFakePlatform();
  return {
    ...platform,
    files: addSamplePhotos(platform.files),
    CameraPreview: createCameraPreview(platform.files),
    MapWebView,
    DateTimePicker,
  };
}
