import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { buildJob } from '../../../../testing/builders';
import { buildVisitedJob } from '../../../../testing/jobFiles';
import { noop } from '../../../../testing/noop';
import { FileError } from '../../../domain/files/FileError';
import { limitJobToScope } from '../../../domain/jobFile/limitToScope';
import { ImportJobFileScreenView } from './ImportJobFileScreen.view';

type Story = StoryObj<typeof ImportJobFileScreenView>;

const job = { ...buildVisitedJob(), shared: true };
const fullScope = { maxStopsPerJob: 200, canAddMedia: true };

export default {
  title: 'Import/Job file',
  component: ImportJobFileScreenView,
  args: {
    fileName: '2027-01-08 City centre inspections.route-job',
    content: limitJobToScope(job, fullScope),
    fraction: null,
    error: null,
    onImport: noop,
    onBack: noop,
  },
} satisfies Meta<typeof ImportJobFileScreenView>;

export const Default: Story = {};
export const Reading: Story = { args: { content: null } };
export const Saving: Story = { args: { fraction: 0.75 } };

export const LimitedByScope: Story = {
  args: {
    content: limitJobToScope(job, { maxStopsPerJob: 3, canAddMedia: false }),
  },
};

export const Refused: Story = {
  args: {
    error: new FileError({
      code: 'missing_entry',
      name: 'media/stop-002-1.jpg',
    }),
  },
};

const longJob = buildJob({
  name: 'Quarterly fire safety inspections, northern districts, day 2',
  stopCount: 200,
  shared: true,
});

export const LongContent: Story = {
  args: { content: limitJobToScope(longJob, fullScope) },
};
