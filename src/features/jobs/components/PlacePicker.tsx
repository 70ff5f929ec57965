import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import type { Coordinates, Place } from '../../../domain/geo/types';
import { useAddressSearch } from '../../../hooks/useAddressSearch';
import { useDevicePermission } from '../../../hooks/useDevicePermission';
import { usePastPlaces } from '../../../hooks/useJobLookups';
import { usePlatform } from '../../../services/ServicesContext';
import { usePinPlace } from '../hooks/usePinPlace';
import { PinPicker } from './PinPicker';
import { PlacePickerView, type PlacePickerViewProps } from './PlacePicker.view';

interface PlacePickerProps extends Pick<
  PlacePickerViewProps,
  'purpose' | 'addedPlaces' | 'footer'
> {
  /** Ranks the results, and centres the map and the nearby addresses. */
  near: Coordinates | null;
  onPick: (place: Place) => void;
  /** When the picker covers a form, Back calls this instead of leaving it. */
  onDismiss?: () => void;
}

/** Fills the screen with the ways to choose a place. */
export function PlacePicker({
  near,
  onPick,
  onDismiss,
  ...viewProps
}: PlacePickerProps): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { location } = usePlatform();
  const [text, setText] = useState('');
  const [isPinPickerOpen, setIsPinPickerOpen] = useState(false);
  const search = useAddressSearch(text, near);
  const { data: pastPlaces = [] } = usePastPlaces(text);
  const permission = useDevicePermission('location');
  const createPinPlace = usePinPlace();
  const pinLookup = useMutation({ mutationFn: createPinPlace });
  const positionLookup = useMutation({
    mutationFn: async () => createPinPlace(await location.getCurrentPosition()),
    onError: () =>
      showToast({ tone: 'error', message: t('places.locationUnavailable') }),
  });

  usePreventRemove(isPinPickerOpen || onDismiss !== undefined, () =>
    isPinPickerOpen ? setIsPinPickerOpen(false) : onDismiss?.(),
  );

  function pickPlace(place: Place): void {
    setText('');
    setIsPinPickerOpen(false);
    onPick(place);
  }

  async function pickCurrentLocation(): Promise<void> {
    if (await permission.requestAccess()) {
      positionLookup.mutate(undefined, { onSuccess: pickPlace });
    }
  }

  if (isPinPickerOpen) {
    return (
      <PinPicker
        initialCenter={near}
        isSaving={pinLookup.isPending}
        onPick={position =>
          pinLookup.mutate(position, { onSuccess: pickPlace })
        }
        onBack={goBack}
      />
    );
  }
  const lookupState = positionLookup.isPending ? 'locating' : 'available';
  return (
    <PlacePickerView
      {...viewProps}
      text={text}
      search={search}
      pastPlaces={pastPlaces}
      locationState={permission.status === 'denied' ? 'denied' : lookupState}
      actions={{
        setText,
        pickPlace,
        pickCurrentLocation,
        goBack,
        openPinPicker: () => setIsPinPickerOpen(true),
        openSettings: permission.openSettings,
      }}
    />
  );
}
