import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { buildJob } from '../../../../testing/builders';
import { buildVisitedJob } from '../../../../testing/jobFiles';
import { noop } from '../../../../testing/noop';
import { FileError } from '../../../domain/files/FileError';
import { listMedia } from '../../../domain/jobFile/format';
import { StorageFullError } from '../../../platform/files';
import { ExportScreenView } from './ExportScreen.view';

type Story = StoryObj<typeof ExportScreenView>;

const job = buildVisitedJob();

export default {
  title: 'Export/Export',
  component: ExportScreenView,
  args: {
    job,
    state: { step: 'idle' },
    includesMedia: true,
    actions: {
      shareFile: noop,
      shareWithoutMissingMedia: noop,
      cancelExport: noop,
      setIncludesMedia: noop,
      goBack: noop,
    },
  },
} satisfies Meta<typeof ExportScreenView>;

export const Default: Story = {};
export const Writing: Story = {
  args: { state: { step: 'writing', fraction: 0.6 } },
};

export const MissingMedia: Story = {
  args: { state: { step: 'incomplete', missingMedia: listMedia(job) } },
};

export const StorageFull: Story = {
  args: { state: { step: 'failed', error: new StorageFullError() } },
};

export const TooLarge: Story = {
  args: {
    state: {
      step: 'failed',
      error: new FileError({ code: 'too_large', limitMb: 200 }),
    },
  },
};

export const LongContent: Story = {
  args: {
    job: buildJob({
      name: 'Annual meter readings for the eastern residential blocks A–K',
      stopCount: 200,
    }),
  },
};
