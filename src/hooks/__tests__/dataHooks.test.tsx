import { act, waitFor } from '@testing-library/react-native';
import { buildJob, buildMedia, buildStop } from '../../../testing/builders';
import { JPEG_BYTES } from '../../../testing/createFakePlatform';
import { buildRenameEdit } from '../../../testing/jobEdits';
import {
  type RenderOptions,
  renderWithServices,
} from '../../../testing/renderWithServices';
import { archiveJob } from '../../domain/job/jobEdits';
import { useJob } from '../useJob';
import { useJobSearch } from '../useJobLookups';
import { useJobSummaries } from '../useJobSummaries';
import { useMediaFile } from '../useMediaFile';
import { useSyncStatus } from '../useSyncStatus';
import { useJobConflict } from '../useUnsentChanges';

const job = buildJob({ date: '2020-01-01', syncState: 'synced' });

async function renderDataHook<Result extends object>(
  useHook: () => Result,
  options: RenderOptions = { jobs: [job] },
) {
  const result = {} as Result;
  function Probe() {
    Object.assign(result, useHook());
    return null;
  }
  return { result, ...(await renderWithServices(<Probe />, options)) };
}

describe('data hooks', () => {
  it('useJob follows an edit', async () => {
    const { result, services } = await renderDataHook(() => useJob(job.id));

    await act(() => services.jobs.editJob(job.id, buildRenameEdit('Renamed')));

    await waitFor(() => expect(result.data?.name).toBe('Renamed'));
  });

  it('useJobSummaries loads a further page', async () => {
    const jobs = Array.from({ length: 21 }, () =>
      buildJob({ date: '2020-01-01' }),
    );
    const { result } = await renderDataHook(() => useJobSummaries('earlier'), {
      jobs,
    });
    await waitFor(() => expect(result.data).toHaveLength(20));

    await act(() => result.fetchNextPage());

    await waitFor(() => expect(result.data).toHaveLength(21));
    expect(result.hasNextPage).toBe(false);
  });

  it('useJobSearch drops a job when it is archived', async () => {
    const { result, services } = await renderDataHook(() =>
      useJobSearch('test'),
    );
    await waitFor(() => expect(result.data).toHaveLength(1));

    await act(() => services.jobs.editJob(job.id, archiveJob));

    await waitFor(() => expect(result.data).toEqual([]));
  });

  it('useSyncStatus counts a change that is made offline', async () => {
    const { result, services } = await renderDataHook(useSyncStatus, {
      jobs: [job],
      appState: { isOnline: false },
    });

    await act(() => services.jobs.editJob(job.id, archiveJob));

    await waitFor(() =>
      expect(result).toMatchObject({ isOnline: false, changeCount: 1 }),
    );
  });

  it('useJobConflict turns null after the resolution', async () => {
    const conflicts = [{ phoneJob: job, companyJob: archiveJob(job) }];
    const { result, services } = await renderDataHook(
      () => useJobConflict(job.id),
      { conflicts },
    );
    await waitFor(() =>
      expect(result.data?.differences.fields).toEqual(['archived']),
    );

    await act(() => services.unsentChanges.resolveConflict(job.id, 'phone'));

    await waitFor(() => expect(result.data).toBeNull());
  });

  it('useMediaFile downloads the file when the phone is online again', async () => {
    const photo = buildMedia({ remoteKey: 'key', uploadState: 'done' });
    const { result, platform } = await renderDataHook(
      () => useMediaFile(photo),
      {
        jobs: [buildJob({ stops: [buildStop({ media: [photo] })] })],
        appState: { isOnline: false },
      },
    );
    await waitFor(() => expect(result.isError).toBe(true));
    platform.fileTransfer.downloadFile = async ({ path }) => {
      await platform.files.appendBytes(path, JPEG_BYTES);
      return { status: 200 };
    };

    act(() => platform.connectivity.setState({ isOnline: true }));

    await waitFor(() =>
      expect(result.data).toBe(`file:///data/${photo.localUri}`),
    );
  });
});
