import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { noop } from '../../../../testing/noop';
import { GuideScreenView } from './GuideScreen.view';

const meta = {
  title: 'Onboarding/Guide',
  component: GuideScreenView,
  args: { pageIndex: 0, isFocused: true, onPageChange: noop, onFinish: noop },
} satisfies Meta<typeof GuideScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const LinkCode: Story = {};
export const Permissions: Story = { args: { pageIndex: 1 } };
export const Offline: Story = { args: { pageIndex: 2 } };
