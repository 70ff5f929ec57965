import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { buildCompany, buildEntry } from '../../../../testing/builders';
import {
  buildLoggedJob,
  LOGGED_STOP_INDEX,
} from '../../../../testing/loggedJob';
import { noop } from '../../../../testing/noop';
import { EntryEditorScreenView } from './EntryEditorScreen.view';

const stop = buildLoggedJob().stops[LOGGED_STOP_INDEX];
const draft = {
  entryId: 'draft',
  dwellText: '10',
  note: 'The alarm panel shows a fault in zone 3.',
};

const meta = {
  title: 'Stop/Entry editor',
  component: EntryEditorScreenView,
  args: {
    stop,
    draft,
    canEdit: true,
    isEdited: true,
    isDraftStored: true,
    actions: {
      changeDraft: noop,
      saveDraft: noop,
      discardDraft: noop,
      deleteEntry: noop,
      goBack: noop,
    },
  },
} satisfies Meta<typeof EntryEditorScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Empty: Story = {
  args: { draft: { ...draft, note: '', dwellText: '0' }, isEdited: false },
};
export const Editing: Story = {
  args: { draft: { ...draft, entryId: stop.entries[0].id } },
};
export const Invalid: Story = {
  args: {
    draft: { ...draft, note: `${draft.note} `.repeat(26), dwellText: '481' },
  },
};
export const LimitReached: Story = {
  args: {
    stop: { ...stop, entries: Array.from({ length: 5 }, () => buildEntry()) },
  },
};
export const StorageFull: Story = { args: { isDraftStored: false } };
export const ReadOnly: Story = {
  args: { canEdit: false },
  parameters: {
    services: { company: buildCompany({ contractState: 'expired' }) },
  },
};
