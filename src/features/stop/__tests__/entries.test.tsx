import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildEntry } from '../../../../testing/builders';
import { pressButton } from '../../../../testing/pressButton';
import { spyOnAppState } from '../../../../testing/spyOnAppState';
import { removeStop } from '../../../domain/job/stopEdits';
import { removeEntry } from '../../../domain/job/visitEdits';
import { StorageFullError } from '../../../platform/files';
import { buildJobWithStop, renderStopDetail } from './renderStopDetail';

const DRAFT_ROW = { name: 'Unsaved draft, Half a no' };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T10:00') }));

function buildJobWithEntries(entryCount) {
  return buildJobWithStop({
    entries: Array.from({ length: entryCount }, () =>
      buildEntry({ dwellMin: 10, note: 'Saved note' }),
    ),
  });
}

async function typeNote(note, buttonName = 'Add entry') {
  await pressButton(buttonName);
  const input = await screen.findByLabelText('Note');
  await act(async () => fireEvent.changeText(input, note));
}

describe('entries', () => {
  it.each([
    [0, '15'],
    [1, '0'],
  ])(
    'with %i entries, prefills the dwell with %s',
    async (entryCount, expectedDwell) => {
      await renderStopDetail(buildJobWithEntries(entryCount));

      await pressButton('Add entry');

      expect(screen.getByLabelText('Dwell (minutes)')).toHaveDisplayValue(
        expectedDwell,
      );
    },
  );

  it('replaces the draft with the saved entry', async () => {
    await renderStopDetail();

    await typeNote('Half a no');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Entry 1, 15 min, Half a no' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', DRAFT_ROW)).not.toBeOnTheScreen();
  });

  it('edits an entry in place', async () => {
    const { getStoredStop } = await renderStopDetail(buildJobWithEntries(1));
    const [entry] = (await getStoredStop()).entries;

    await typeNote('Corrected', /^Entry 1/);
    await pressButton('Save');

    expect((await getStoredStop()).entries).toEqual([
      { ...entry, note: 'Corrected' },
    ]);
  });

  it('restores a deleted entry with Undo', async () => {
    const { getStoredStop } = await renderStopDetail(buildJobWithEntries(1));
    await pressButton(/^Entry 1/);
    await pressButton('Delete entry');
    expect((await getStoredStop()).entries).toEqual([]);

    await pressButton('Undo');

    expect((await getStoredStop()).entries).toMatchObject([
      { note: 'Saved note' },
    ]);
  });

  it('shows the total dwell', async () => {
    await renderStopDetail(buildJobWithEntries(3));

    expect(screen.getByText('Total dwell 30 min')).toBeOnTheScreen();
  });

  it('disables Add entry at five entries', async () => {
    await renderStopDetail(buildJobWithEntries(5));

    expect(screen.getByRole('button', { name: 'Add entry' })).toBeDisabled();
  });

  it('refuses a note of 1,001 characters without truncating it', async () => {
    await renderStopDetail();

    await typeNote('a'.repeat(1001));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'A note holds 1,000 characters. Remove 1 to save it.',
    );
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(1001));
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('counts an emoji as one character', async () => {
    const { getStoredStop } = await renderStopDetail();

    await typeNote('🔥'.repeat(1000));
    expect(
      await screen.findByText('1,000 of 1,000 characters'),
    ).toBeOnTheScreen();
    await pressButton('Save');

    expect((await getStoredStop()).entries).toHaveLength(1);
  });
});

describe('a half-typed note', () => {
  it('is shown as a draft after Back', async () => {
    await renderStopDetail();

    await typeNote('Half a no');
    await pressButton('Back');

    expect(await screen.findByRole('button', DRAFT_ROW)).toBeOnTheScreen();
  });

  it('survives the camera and the background', async () => {
    const setAppState = spyOnAppState();
    await renderStopDetail();
    await typeNote('Half a no');
    await pressButton('Back');

    await pressButton('Camera');
    setAppState('background');
    setAppState('active');
    await pressButton('Close');
    await pressButton('Add entry');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a no');
  });

  it('is restored by the next launch', async () => {
    const job = buildJobWithStop();
    const { platform } = await renderStopDetail(job);
    await typeNote('Half a no');

    // The first tree stays mounted, because a killed app runs no cleanup.
    await renderStopDetail(job, { platform, jobs: [] });
    await pressButton(DRAFT_ROW.name);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a no');
  });

  it('can be saved after another writer deletes its entry', async () => {
    const { services, params, getStoredStop } = await renderStopDetail(
      buildJobWithEntries(1),
    );
    const [entry] = (await getStoredStop()).entries;
    await typeNote('Half a no', /^Entry 1/);

    await act(() =>
      services.jobs.editJob(params.jobId, job => removeEntry(job, entry)),
    );
    await pressButton('Save');

    expect((await getStoredStop()).entries).toMatchObject([
      { note: 'Half a no' },
    ]);
  });

  it('can be copied after another writer removes its stop', async () => {
    const { services, params, platform } = await renderStopDetail();
    const copyText = jest.spyOn(platform.clipboard, 'copyText');
    await typeNote('Half a no');

    await act(() =>
      services.jobs.editJob(params.jobId, job =>
        removeStop(job, params.stopId),
      ),
    );
    await pressButton('Copy note');

    expect(copyText).toHaveBeenCalledWith('Half a no');
  });

  it('stays in the editor, with a warning, when the disk is full', async () => {
    const { platform } = await renderStopDetail();
    jest
      .spyOn(platform.database, 'executeBatch')
      .mockRejectedValue(new StorageFullError());

    await typeNote('Half a no');
    await pressButton('Save');

    expect(screen.getByText("This draft couldn't be stored")).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a no');
  });

  it('is restored by Undo after Discard', async () => {
    await renderStopDetail();
    await typeNote('Half a no');
    await pressButton('Discard');
    expect(screen.queryByRole('button', DRAFT_ROW)).not.toBeOnTheScreen();

    await pressButton('Undo');

    expect(await screen.findByRole('button', DRAFT_ROW)).toBeOnTheScreen();
  });
});
