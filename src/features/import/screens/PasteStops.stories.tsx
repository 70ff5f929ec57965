import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { noop } from '../../../../testing/noop';
import { PasteStopsScreenView } from './PasteStopsScreen.view';

type Story = StoryObj<typeof PasteStopsScreenView>;

export default {
  title: 'Import/Paste',
  component: PasteStopsScreenView,
  args: { onChangeText: noop, onSubmit: noop, onBack: noop },
} satisfies Meta<typeof PasteStopsScreenView>;

export const Empty: Story = { args: { text: '' } };

export const Filled: Story = {
  args: { text: 'Bulevardi 8, Helsinki\nYrjönkatu 25\nKirkkokatu 20' },
};
