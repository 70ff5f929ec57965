import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { StyleSheet } from 'react-native';
import { buildCityJob, recordVisits } from '../../../testing/cityJob';
import { noop } from '../../../testing/noop';
import type { Coordinates } from '../../domain/geo/types';
import type { NavigationAppId } from '../../domain/navigationApps/navigationApps';
import { computeSchedule } from '../../domain/schedule/computeSchedule';
import { AppBar, Card, Screen, ScreenContent } from '../ui';
import { JobMapPreview } from './JobMapPreview';
import { NavigationAppSheet } from './NavigationAppSheet';
import { PinPickerMap } from './PinPickerMap';
import { StatusReasonSheet } from './StatusReasonSheet';

export default { title: 'Common/Map and handoff' } satisfies Meta;

const job = recordVisits(buildCityJob(), ['done', 'done']);
const { place } = job.stops[2];

function createPickerStory(initialCenter: Coordinates): StoryObj {
  return {
    render: () => (
      <Screen>
        <AppBar title="Pin picker" />
        <PinPickerMap initialCenter={initialCenter} onCenterChange={noop} />
      </Screen>
    ),
  };
}

function createChooserStory(appIds: NavigationAppId[]): StoryObj {
  return {
    render: () => (
      <NavigationAppSheet
        isOpen
        destination={place}
        appIds={appIds}
        onSelect={noop}
        onCopyAddress={noop}
        onClose={noop}
      />
    ),
  };
}

export const Preview: StoryObj = {
  render: () => (
    <Screen>
      <AppBar title="Preview" />
      <ScreenContent>
        <Card style={styles.previewCard}>
          <JobMapPreview job={job} schedule={computeSchedule(job)} />
        </Card>
      </ScreenContent>
    </Screen>
  ),
};

export const PinPicker = createPickerStory(place);
export const OutsideRegion = createPickerStory({ lat: 61.498, lng: 23.761 });
export const AppChooser = createChooserStory(['apple', 'google', 'waze']);
export const NoNavigationApp = createChooserStory([]);

export const FailureReason: StoryObj = {
  render: () => (
    <StatusReasonSheet
      isOpen
      status="failed"
      stopLabel={place.label}
      onSelect={noop}
      onClose={noop}
    />
  ),
};

const styles = StyleSheet.create({
  previewCard: { height: 150, paddingHorizontal: 0, paddingVertical: 0 },
});
