import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import {
  buildLoggedJob,
  LOGGED_STOP_INDEX,
} from '../../../../testing/loggedJob';
import { noop } from '../../../../testing/noop';
import { StopCameraScreenView } from './StopCameraScreen.view';

const stop = buildLoggedJob().stops[LOGGED_STOP_INDEX];

const meta = {
  title: 'Stop/Camera',
  component: StopCameraScreenView,
  args: {
    stop,
    savedCount: 2,
    isActive: true,
    onCapture: noop,
    onOpenPhoto: noop,
    onClose: noop,
  },
} satisfies Meta<typeof StopCameraScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Empty: Story = {
  args: { stop: { ...stop, media: [] }, savedCount: 0 },
};
export const PhotosSaved: Story = {};
