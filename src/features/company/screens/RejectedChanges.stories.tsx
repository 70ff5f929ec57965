import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { buildCompany } from '../../../../testing/builders';
import { noop } from '../../../../testing/noop';
import type { RejectedChange } from '../../../domain/sync/types';
import { RejectedChangesScreenView } from './RejectedChangesScreen.view';

function buildChange(
  jobName: string | null,
  op: RejectedChange['op'],
  errorCode: string,
): RejectedChange {
  const createdAt = new Date().toISOString();
  return { id: op, jobId: 'job-1', jobName, op, errorCode, createdAt };
}

const meta = {
  title: 'Company/Rejected changes',
  component: RejectedChangesScreenView,
  args: {
    status: 'success',
    canEdit: true,
    changes: [
      buildChange('Meter readings, east', 'job.share', 'recipient_not_found'),
      buildChange(
        'Annual fire safety and emergency lighting checks, south side',
        'job.put',
        'stop_limit',
      ),
      buildChange(null, 'job.return', 'unknown_code'),
    ],
    actions: {
      retryChange: noop,
      discardChange: noop,
      refetchChanges: noop,
      goBack: noop,
    },
  },
} satisfies Meta<typeof RejectedChangesScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const Empty: Story = { args: { changes: [] } };
export const Loading: Story = { args: { status: 'pending' } };
export const LoadFailed: Story = { args: { status: 'error' } };
export const ReadOnly: Story = {
  args: { canEdit: false },
  parameters: {
    services: { company: buildCompany({ contractState: 'expired' }) },
  },
};
