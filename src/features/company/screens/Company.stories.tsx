import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { buildCompany } from '../../../../testing/builders';
import { buildSyncStatus } from '../../../../testing/buildSyncStatus';
import { noop } from '../../../../testing/noop';
import type { ContractState } from '../../../domain/company/types';
import { UnlinkDialog } from '../components/UnlinkDialog';
import { CompanyScreenView } from './CompanyScreen.view';

const meta = {
  title: 'Company/Tab',
  component: CompanyScreenView,
  args: {
    company: buildCompany(),
    member: { id: 'member-1', name: 'Mika Virtanen', role: 'member' },
    canEdit: true,
    syncStatus: buildSyncStatus(),
    actions: {
      syncNow: noop,
      openJobs: noop,
      openRejectedChanges: noop,
      openSettings: noop,
      openUnlinkDialog: noop,
    },
  },
} satisfies Meta<typeof CompanyScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const FirstSync: Story = {
  args: { syncStatus: buildSyncStatus({ isSyncing: true, lastSyncAt: null }) },
};
export const Offline: Story = {
  args: {
    syncStatus: buildSyncStatus({
      isOnline: false,
      changeCount: 3,
      uploadCount: 2,
    }),
  },
};
export const SyncProblems: Story = {
  args: {
    syncStatus: buildSyncStatus({
      failure: { code: 'unreachable', failedAt: new Date().toISOString() },
      uploadCount: 4,
      isWaitingForWifi: true,
      rejectedCount: 1,
      conflictCount: 1,
    }),
  },
};

function buildContractStory(contractState: ContractState): Story {
  const company = buildCompany({ contractState });
  return {
    args: { company, canEdit: contractState === 'grace' },
    parameters: { services: { company } },
  };
}

export const Grace = buildContractStory('grace');
export const Expired = buildContractStory('expired');
export const Suspended = buildContractStory('suspended');

export const LongContent: Story = {
  args: {
    member: {
      id: 'member-1',
      name: 'Anna-Maria Virtanen-Korhonen de la Cruz',
      role: 'admin',
    },
    company: buildCompany({
      name: 'Greater Helsinki Facilities and Fire Safety Inspection Group',
      seatsUsed: 1200,
      seatsAllowed: 1200,
      scope: { export: false, media: false, maxStopsPerJob: 1000 },
    }),
  },
};

export const Unlink: Story = {
  render: args => (
    <>
      <CompanyScreenView {...args} />
      <UnlinkDialog
        syncStatus={args.syncStatus}
        onSyncNow={noop}
        onUnlink={noop}
        onClose={noop}
      />
    </>
  ),
};
export const UnlinkWithUnsentWork: Story = { ...Unlink, ...Offline };
