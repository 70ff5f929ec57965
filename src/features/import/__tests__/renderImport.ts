import {
  ImportJobFileScreen,
  ImportPreviewScreen,
  PasteStopsScreen,
  ScanStopsScreen,
} from '..';
import { buildJob } from '../../../../testing/builders';
import { renderScreens } from '../../../../testing/renderScreens';
import { geocodeSampleAddress } from '../../../../testing/stopLists';

export function handleGeocode({ queries }) {
  return { results: queries.map(geocodeSampleAddress) };
}

/** Opens an import screen above the editor of an empty job. */
export async function renderImport(name, { params, ...options } = {}) {
  const job = buildJob();
  const result = await renderScreens(
    {
      JobEditor: null,
      ImportJobFile: ImportJobFileScreen,
      ImportPreview: ImportPreviewScreen,
      PasteStops: PasteStopsScreen,
      ScanStops: ScanStopsScreen,
    },
    [{ name: 'JobEditor' }, { name, params: { jobId: job.id, ...params } }],
    {
      jobs: [job],
      apiHandlers: { 'POST /geocode': handleGeocode },
      ...options,
    },
  );
  async function getAddresses() {
    const { stops } = await result.services.jobs.getJob(job.id);
    return stops.map(stop => stop.place.address);
  }
  return { ...result, getAddresses };
}
