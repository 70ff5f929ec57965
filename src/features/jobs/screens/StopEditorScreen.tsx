import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  createPinPlace,
  parseCoordinates,
} from '../../../domain/geo/coordinatesText';
import type { Coordinates, Place } from '../../../domain/geo/types';
import { updateStopDetails } from '../../../domain/job/stopEdits';
import {
  findStop,
  getDwellMin,
  getStop,
} from '../../../domain/job/stopQueries';
import type { Job, Stop } from '../../../domain/job/types';
import { diffFields } from '../../../domain/sync/diffJob';
import { JobLoader } from '../../../hooks/JobLoader';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useEditJob } from '../../../hooks/useEditJob';
import type {
  MainNavigation,
  MainScreenProps,
} from '../../../navigation/types';
import { PinPicker } from '../components/PinPicker';
import { PlacePicker } from '../components/PlacePicker';
import { stopFormSchema, type StopFormValues } from '../formSchemas';
import { useRemoveStop } from '../hooks/useRemoveStop';
import { StopEditorScreenView } from './StopEditorScreen.view';

function getFormValues({
  place,
  windowStart,
  windowEnd,
}: Stop): StopFormValues {
  const { label, ...location } = place;
  return { label, location, window: { windowStart, windowEnd } };
}

function StopForm({ job, stop }: { job: Job; stop: Stop }): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const editJob = useEditJob(job.id);
  const removeStop = useRemoveStop(job);
  const [picker, setPicker] = useState<'address' | 'pin' | null>(null);
  const [initialValues] = useState(() => getFormValues(stop));
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(stopFormSchema),
    defaultValues: initialValues,
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty && !picker);
  usePreventRemove(picker === 'pin', () => setPicker(null));

  function setLocation(location: StopFormValues['location']): void {
    setValue('location', location, { shouldDirty: true });
    setPicker(null);
  }

  function replaceAddress({ label, ...location }: Place): void {
    // A label that only repeats the old address would now be wrong.
    if (getValues('location').address.includes(getValues('label'))) {
      setValue('label', label, { shouldDirty: true });
    }
    setLocation(location);
  }

  function movePin(position: Coordinates): void {
    const { address } = getValues('location');
    // The address of a dropped pin is its coordinates.
    const pinAddress = createPinPlace(position, getValues('label')).address;
    setLocation({
      ...position,
      address: parseCoordinates(address) ? pinAddress : address,
    });
  }

  async function saveStop(values: StopFormValues): Promise<boolean> {
    const savedJob = await editJob(storedJob => {
      // A sync can change the unedited fields while the form is open.
      const {
        label,
        location,
        window: timeWindow,
      } = {
        ...getFormValues(getStop(storedJob, stop.id)),
        ...diffFields(initialValues, values),
      };
      return updateStopDetails(storedJob, stop.id, {
        place: { label, ...location },
        ...timeWindow,
      });
    });
    if (savedJob) {
      disableDiscardGuard();
    }
    return savedJob !== null;
  }

  async function removeStopAndClose(): Promise<void> {
    if (await removeStop(stop)) {
      disableDiscardGuard();
      const { routes, index } = navigation.getState();
      navigation.pop(routes[index - 1].name === 'StopDetail' ? 2 : 1);
    }
  }

  if (picker === 'address') {
    return (
      <PlacePicker
        purpose="stop"
        near={stop.place}
        onPick={replaceAddress}
        onDismiss={() => setPicker(null)}
      />
    );
  }
  if (picker === 'pin') {
    return (
      <PinPicker
        initialCenter={getValues('location')}
        onPick={movePin}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <StopEditorScreenView
      control={control}
      dwellMin={getDwellMin(stop, job.defaultDwellMin)}
      actions={{
        submitForm: handleSubmit(async values => {
          if (await saveStop(values)) {
            navigation.goBack();
          }
        }),
        openDetail: handleSubmit(async values => {
          if (await saveStop(values)) {
            navigation.popTo('StopDetail', { jobId: job.id, stopId: stop.id });
          }
        }),
        changeAddress: () => setPicker('address'),
        movePin: () => setPicker('pin'),
        removeStop: removeStopAndClose,
        goBack: navigation.goBack,
      }}
    />
  );
}

export function StopEditorScreen({
  route,
}: MainScreenProps<'StopEditor'>): ReactElement {
  const { jobId, stopId } = route.params;
  return (
    <JobLoader
      jobId={jobId}
      renderJob={job => {
        const stop = findStop(job, stopId);
        return stop && <StopForm job={job} stop={stop} />;
      }}
    />
  );
}
