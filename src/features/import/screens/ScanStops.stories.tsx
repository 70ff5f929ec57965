import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { noop } from '../../../../testing/noop';
import { CameraView } from '../../../components/common/CameraView';
import { createScannedLines } from '../scannedLines';
import { ScanStopsScreenView } from './ScanStopsScreen.view';

type Story = StoryObj<typeof ScanStopsScreenView>;

const source = { isDenied: false, openSource: noop, openSettings: noop };
const scan = { lines: [], isReading: false, problem: null };

export default {
  title: 'Import/Scan',
  component: ScanStopsScreenView,
  args: {
    scan,
    camera: source,
    library: source,
    onChangeLine: noop,
    onSubmit: noop,
    onBack: noop,
  },
} satisfies Meta<typeof ScanStopsScreenView>;

export const Start: Story = {};
export const CameraDenied: Story = {
  args: { camera: { ...source, isDenied: true } },
};
export const Reading: Story = { args: { scan: { ...scan, isReading: true } } };
export const NoText: Story = { args: { scan: { ...scan, problem: 'noText' } } };

const lines = createScannedLines([
  'Visits for Friday 8.1.',
  'Bulevardi 8',
  'Yrjönkatu 25, 2nd floor',
  'Tel. 040 123 4567',
  'Kirkkokatu 20',
]);

export const Lines: Story = { args: { scan: { ...scan, lines } } };

export const Camera: Story = {
  render: () => (
    <CameraView
      title="Scan addresses"
      hint="Fill the frame with the list and hold still"
      isActive
      onCapture={noop}
      onClose={noop}
    />
  ),
};
