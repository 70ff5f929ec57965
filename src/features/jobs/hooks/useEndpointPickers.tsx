import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioRow, Sheet } from '../../../components/ui';
import type { Place } from '../../../domain/geo/types';
import { END_MODES, type EndMode, type Job } from '../../../domain/job/types';
import type { EndpointActions } from '../components/EndpointsCard';
import { PlacePicker } from '../components/PlacePicker';
import type { Endpoints } from '../formSchemas';

interface EndpointPickers extends EndpointActions {
  /** While it is not null, the caller renders it instead of its own view. */
  placePicker: ReactElement | null;
  endModeSheet: ReactElement;
}

export function useEndpointPickers(
  endpoints: Endpoints,
  onChange: (changes: Partial<Pick<Job, keyof Endpoints>>) => void,
): EndpointPickers {
  const { t } = useTranslation();
  const [purpose, setPurpose] = useState<'start' | 'end' | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function pickEndMode(endMode: EndMode): void {
    setIsSheetOpen(false);
    if (endMode === 'place') {
      setPurpose('end');
    } else {
      onChange({ endMode, end: null });
    }
  }

  function pickPlace(place: Place): void {
    setPurpose(null);
    onChange(
      purpose === 'start' ? { start: place } : { endMode: 'place', end: place },
    );
  }

  return {
    chooseStart: () => setPurpose('start'),
    chooseEnd: () => setIsSheetOpen(true),
    placePicker: purpose && (
      <PlacePicker
        purpose={purpose}
        near={endpoints.start}
        onPick={pickPlace}
        onDismiss={() => setPurpose(null)}
      />
    ),
    endModeSheet: (
      <Sheet
        isOpen={isSheetOpen}
        title={t('jobs.form.endTitle')}
        onClose={() => setIsSheetOpen(false)}
      >
        {END_MODES.map(endMode => (
          <RadioRow
            key={endMode}
            title={t(`jobs.form.endModes.${endMode}`)}
            isSelected={endMode === endpoints.endMode}
            onPress={() => pickEndMode(endMode)}
          />
        ))}
      </Sheet>
    ),
  };
}
