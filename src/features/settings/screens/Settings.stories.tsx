import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { noop } from '../../../../testing/noop';
import type { NavigationAppId } from '../../../domain/navigationApps/navigationApps';
import { createSettingsStore } from '../../../store/settingsStore';
import { DefaultAppSheet } from '../components/DefaultAppSheet';
import { SettingsScreenView } from './SettingsScreen.view';

const meta = {
  title: 'Settings',
  component: SettingsScreenView,
  args: {
    settings: createSettingsStore().getState(),
    defaultAppId: null,
    appVersion: '1.0.0',
    actions: {
      updateSettings: noop,
      chooseDefaultApp: noop,
      openUrl: noop,
      goBack: noop,
    },
  },
} satisfies Meta<typeof SettingsScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

function buildSheetStory(installedAppIds: NavigationAppId[]): Story {
  return {
    args: { defaultAppId: installedAppIds[0] ?? null },
    render: args => (
      <>
        <SettingsScreenView {...args} />
        <DefaultAppSheet
          isOpen
          installedAppIds={installedAppIds}
          defaultAppId={args.defaultAppId}
          onSelect={noop}
          onClose={noop}
        />
      </>
    ),
  };
}

export const NavigationApps = buildSheetStory(['google', 'waze', 'naver']);
export const NoNavigationApp = buildSheetStory([]);
