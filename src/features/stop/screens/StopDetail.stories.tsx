import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { createStore } from 'zustand/vanilla';
import {
  buildCompany,
  buildEntry,
  buildJob,
  buildMedia,
} from '../../../../testing/builders';
import { recordVisits } from '../../../../testing/cityJob';
import {
  buildFailedMedia,
  buildLoggedJob,
  buildUploadedMedia,
  LOGGED_STOP_INDEX,
} from '../../../../testing/loggedJob';
import { noop } from '../../../../testing/noop';
import { JobFallbackScreen } from '../../../components/common/JobFallbackScreen';
import { Screen, ScreenContent } from '../../../components/ui';
import type { Job } from '../../../domain/job/types';
import { computeSchedule } from '../../../domain/schedule/computeSchedule';
import { ClipsSection } from '../components/ClipsSection';
import { EarlierNotesSection } from '../components/EarlierNotesSection';
import { MissingStop } from '../components/MissingStop';
import { PhotosSection } from '../components/PhotosSection';
import type { StopDetailState } from '../types';
import { LEVEL_SAMPLE_COUNT, type VoiceState } from '../voiceController';
import { StopDetailScreenView } from './StopDetailScreen.view';

const DRAFTS = [
  {
    entryId: 'draft',
    dwellText: '0',
    note: 'The alarm panel shows a fault in',
  },
];

function createVoiceStore(overrides: Partial<VoiceState> = {}) {
  return createStore<VoiceState>(() => ({
    recording: null,
    playback: null,
    ...overrides,
  }));
}

function buildArgs(job: Job, overrides: Partial<StopDetailState> = {}) {
  const state: StopDetailState = {
    job,
    stop: job.stops[LOGGED_STOP_INDEX],
    schedule: computeSchedule(job).stops[LOGGED_STOP_INDEX],
    canEdit: true,
    canAddMedia: true,
    isDenied: { camera: false, photos: false, microphone: false },
    isAddingPhotos: false,
    drafts: [],
    earlierNotes: [],
    voiceStore: createVoiceStore(),
    ...overrides,
  };
  return { state };
}

const arrivedJob = recordVisits(buildLoggedJob(), ['done', 'arrived']);
const emptyJob = buildLoggedJob({ entries: [], media: [] });
const readOnly = { canEdit: false, canAddMedia: false };

const meta = {
  title: 'Stop/Detail',
  component: StopDetailScreenView,
  args: {
    ...buildArgs(arrivedJob),
    actions: {
      goBack: noop,
      returnToRoute: noop,
      editStop: noop,
      openConflict: noop,
      copyAddress: noop,
      startNavigation: noop,
      chooseNavigationApp: noop,
      changeStatus: noop,
      markDone: noop,
      openEntry: noop,
      openCamera: noop,
      pickPhotos: noop,
      openPhoto: noop,
      startRecording: noop,
      stopRecording: noop,
      togglePlayback: noop,
      deleteClip: noop,
      openSettings: noop,
    },
  },
} satisfies Meta<typeof StopDetailScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Arrived: Story = {};
export const Empty: Story = { args: buildArgs(emptyJob) };
export const AddingPhotos: Story = {
  args: buildArgs(emptyJob, { isAddingPhotos: true }),
};
export const UnsavedDraft: Story = {
  args: buildArgs(arrivedJob, { drafts: DRAFTS }),
};

export const LateAndFailed: Story = {
  args: buildArgs(
    recordVisits(buildLoggedJob({ windowStart: null, windowEnd: '08:40' }), [
      'done',
      'failed',
    ]),
  ),
};
export const Skipped: Story = {
  args: buildArgs(recordVisits(emptyJob, ['done', 'skipped'])),
};

const playingClip = buildUploadedMedia({ kind: 'voice' });
export const Playing: Story = {
  args: buildArgs(buildLoggedJob({ entries: [], media: [playingClip] }), {
    voiceStore: createVoiceStore({
      playback: { clipId: playingClip.id, positionMs: 9000, isPaused: false },
    }),
  }),
};

const levels = Array.from({ length: LEVEL_SAMPLE_COUNT }, (_, index) =>
  Math.abs(Math.sin(index * 0.9) * Math.cos(index * 0.2)),
);
export const Recording: Story = {
  args: buildArgs(arrivedJob, {
    voiceStore: createVoiceStore({ recording: { elapsedMs: 42_000, levels } }),
  }),
};

export const Offline: Story = {
  args: buildArgs(
    buildLoggedJob({
      entries: [],
      media: [buildMedia(), buildMedia({ kind: 'voice' })],
    }),
  ),
  parameters: { services: { appState: { isOnline: false } } },
};

export const PermissionsDenied: Story = {
  args: buildArgs(emptyJob, {
    isDenied: { camera: true, photos: false, microphone: true },
  }),
};
export const MediaNotAllowed: Story = {
  args: buildArgs(buildLoggedJob({ entries: [] }), { canAddMedia: false }),
};
export const Withdrawn: Story = {
  args: buildArgs(
    buildLoggedJob({ withdrawnAt: '2027-01-08T06:00:00.000Z', media: [] }),
  ),
};
export const Archived: Story = {
  args: buildArgs({ ...arrivedJob, state: 'archived' }, readOnly),
};
export const ReadOnly: Story = {
  args: buildArgs(arrivedJob, readOnly),
  parameters: {
    services: { company: buildCompany({ contractState: 'expired' }) },
  },
};

const longJob = buildLoggedJob({
  place: {
    ...emptyJob.start,
    label: 'Harbour Dental and Orthodontic Centre, second floor entrance',
    address: 'Pohjoinen Rautatiekatu 21 B, staircase C, 00100 Helsinki',
  },
  entries: Array.from({ length: 5 }, () =>
    buildEntry({
      dwellMin: 95,
      note: 'Tested every detector on this floor. '.repeat(2),
    }),
  ),
});
export const LongContent: Story = {
  args: buildArgs({
    ...longJob,
    departureTime: '23:50',
    stops: [...longJob.stops, ...buildJob({ stopCount: 194 }).stops],
  }),
};

export const TransferStates: Story = {
  args: buildArgs(
    buildLoggedJob({
      media: (['photo', 'voice'] as const).flatMap(kind => [
        buildMedia({ kind }),
        buildMedia({ kind, uploadState: 'uploading' }),
        buildFailedMedia({ kind }),
        buildUploadedMedia({ kind, localUri: 'media/missing' }),
      ]),
    }),
  ),
  render: args => (
    <Screen>
      <ScreenContent>
        <PhotosSection {...args} />
        <ClipsSection {...args} />
      </ScreenContent>
    </Screen>
  ),
};

const earlierNotes = [
  'Door code is 4417. Ask for Leena at the reception.',
  'Replaced the extinguisher in the X-ray room.',
  'Parking in the courtyard is free before 10:00.',
  'First visit. Floor plan is with the caretaker.',
].map((note, index) => ({
  ...buildEntry({ note }),
  jobName: 'Monthly inspections',
  date: `2026-0${9 - index}-08`,
}));
export const EarlierVisits: Story = {
  render: () => (
    <ScreenContent>
      <EarlierNotesSection notes={earlierNotes} />
    </ScreenContent>
  ),
};

export const Removed: Story = {
  render: () => <MissingStop drafts={DRAFTS} onBack={noop} />,
};
export const Loading: Story = {
  render: () => (
    <JobFallbackScreen
      query={{ status: 'pending', refetch: noop }}
      onBack={noop}
    />
  ),
};
