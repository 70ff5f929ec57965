import { screen } from '@testing-library/react-native';
import {
  createFakePlatform,
  type FakePlatform,
  JPEG_BYTES,
} from '../../../../testing/createFakePlatform';
import {
  buildLoggedJob,
  LOGGED_STOP_INDEX,
} from '../../../../testing/loggedJob';
import { renderScreens } from '../../../../testing/renderScreens';
import type { RenderOptions } from '../../../../testing/renderWithServices';
import type { Job, Media, Stop } from '../../../domain/job/types';
import {
  EntryEditorScreen,
  PhotoViewerScreen,
  StopCameraScreen,
  StopDetailScreen,
} from '../index';

const SCREENS = {
  Route: null,
  StopEditor: null,
  StopDetail: StopDetailScreen,
  EntryEditor: EntryEditorScreen,
  StopCamera: StopCameraScreen,
  PhotoViewer: PhotoViewerScreen,
};

export function buildJobWithStop(stopOverrides: Partial<Stop> = {}): Job {
  return buildLoggedJob({ entries: [], media: [], ...stopOverrides });
}

export async function createPlatformWithFiles(
  media: Media[],
): Promise<FakePlatform> {
  const platform = await createFakePlatform();
  media.forEach(({ localUri }) =>
    platform.files.bytesByPath.set(localUri, JPEG_BYTES),
  );
  return platform;
}

/** Opens the stop at LOGGED_STOP_INDEX above the route. */
export async function renderStopDetail(
  job: Job = buildJobWithStop(),
  options: RenderOptions = {},
) {
  const params = { jobId: job.id, stopId: job.stops[LOGGED_STOP_INDEX].id };
  const result = await renderScreens(
    SCREENS,
    [
      { name: 'Route', params: { jobId: job.id } },
      { name: 'StopDetail', params },
    ],
    { jobs: [job], ...options },
  );
  await screen.findByRole('heading', { name: 'Harbour Dental' });
  return {
    ...result,
    params,
    getStoredStop: async () =>
      (await result.services.jobs.getJob(job.id)).stops[LOGGED_STOP_INDEX],
  };
}
