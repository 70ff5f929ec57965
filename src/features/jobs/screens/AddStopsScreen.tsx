import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Place } from '../../../domain/geo/types';
import { createStop } from '../../../domain/job/factories';
import { addStops } from '../../../domain/job/stopEdits';
import type { Job } from '../../../domain/job/types';
import { JobLoader } from '../../../hooks/JobLoader';
import { useEditJob } from '../../../hooks/useEditJob';
import { usePermissions } from '../../../hooks/usePermissions';
import type {
  MainNavigation,
  MainScreenProps,
} from '../../../navigation/types';
import { usePlatform } from '../../../services/ServicesContext';
import { PlacePicker } from '../components/PlacePicker';
import { AddedStopBar, StopLimitView } from './AddStopsScreen.view';

function StopSearch({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const { haptics } = usePlatform();
  const { canEdit, maxStopsPerJob } = usePermissions();
  const editJob = useEditJob(job.id);
  const [addedStopId, setAddedStopId] = useState<string | null>(null);
  const addedStop = job.stops.find(stop => stop.id === addedStopId);

  async function addStop(place: Place): Promise<void> {
    const stop = createStop(job.id, place);
    if (await editJob(storedJob => addStops(storedJob, [stop]))) {
      haptics.playFeedback('selection');
      setAddedStopId(stop.id);
    }
  }

  const footer = addedStop && (
    <AddedStopBar
      stop={addedStop}
      stopCount={job.stops.length}
      onEditStop={() =>
        navigation.navigate('StopEditor', {
          jobId: job.id,
          stopId: addedStop.id,
        })
      }
      onDone={navigation.goBack}
    />
  );
  return canEdit && job.stops.length >= maxStopsPerJob ? (
    <StopLimitView
      maxStopCount={maxStopsPerJob}
      footer={footer}
      onBack={navigation.goBack}
    />
  ) : (
    <PlacePicker
      purpose="stop"
      near={job.start}
      addedPlaces={job.stops.map(stop => stop.place)}
      footer={footer}
      onPick={addStop}
    />
  );
}

export function AddStopsScreen({
  route,
}: MainScreenProps<'AddStops'>): ReactElement {
  return (
    <JobLoader
      jobId={route.params.jobId}
      renderJob={job => <StopSearch job={job} />}
    />
  );
}
