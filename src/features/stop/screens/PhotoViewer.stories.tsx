import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  buildFailedMedia,
  buildUploadedMedia,
} from '../../../../testing/loggedJob';
import { noop } from '../../../../testing/noop';
import { PhotoViewerScreenView } from './PhotoViewerScreen.view';

const meta = {
  title: 'Stop/Photo viewer',
  component: PhotoViewerScreenView,
  args: {
    jobId: 'job',
    photos: [buildUploadedMedia(), buildUploadedMedia()],
    index: 0,
    onIndexChange: noop,
    onDelete: noop,
    onBack: noop,
  },
} satisfies Meta<typeof PhotoViewerScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Uploaded: Story = {};
export const ReadOnly: Story = { args: { onDelete: undefined, index: 1 } };
export const UploadFailed: Story = { args: { photos: [buildFailedMedia()] } };
export const DownloadFailed: Story = {
  args: { photos: [buildUploadedMedia({ localUri: 'media/missing' })] },
};
export const OnAnotherPhone: Story = {
  args: {
    photos: [
      buildUploadedMedia({ localUri: 'media/missing', remoteKey: null }),
    ],
  },
};
