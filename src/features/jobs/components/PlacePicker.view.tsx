import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ButtonRow,
  ListSkeleton,
  Screen,
  ScreenContent,
} from '../../../components/ui';
import {
  createPinPlace,
  parseCoordinates,
} from '../../../domain/geo/coordinatesText';
import type { Place } from '../../../domain/geo/types';
import type { AddressSearch } from '../../../hooks/useAddressSearch';
import { PlaceSection } from './PlaceSection';
import { SearchBar } from './SearchBar';
import { SearchNotice } from './SearchNotice';

const MAX_PAST_PLACE_COUNT = 5;

export interface PlacePickerViewProps {
  purpose: 'start' | 'end' | 'stop';
  text: string;
  search: AddressSearch;
  pastPlaces: Place[];
  addedPlaces?: Place[];
  locationState: 'available' | 'locating' | 'denied';
  footer?: ReactNode;
  actions: {
    setText: (text: string) => void;
    pickPlace: (place: Place) => void;
    pickCurrentLocation: () => void;
    openPinPicker: () => void;
    openSettings: () => void;
    goBack: () => void;
  };
}

export function PlacePickerView({
  purpose,
  text,
  search,
  pastPlaces,
  addedPlaces = [],
  locationState,
  footer,
  actions,
}: PlacePickerViewProps): ReactElement {
  const { t } = useTranslation();
  const { status, result, nearbyPlaces } = search;
  const isUnavailable = status === 'offline' || status === 'error';
  const typedPosition = isUnavailable ? parseCoordinates(text) : null;
  const candidates = typedPosition
    ? [createPinPlace(typedPosition, t('places.pinLabel'))]
    : (result?.candidates ?? []);
  const hasFailed = result?.status === 'failed';
  const sectionProps = { addedPlaces, onPick: actions.pickPlace };

  function pickExactMatch(): void {
    if (status === 'done' && result?.status === 'ok') {
      actions.pickPlace(result.candidates[0]);
    }
  }

  return (
    <Screen>
      <SearchBar
        label={t('places.searchLabel')}
        placeholder={t(`places.placeholders.${purpose}`)}
        text={text}
        onChangeText={actions.setText}
        onSubmit={pickExactMatch}
        onBack={actions.goBack}
      />
      <ScreenContent>
        {(candidates.length === 0 || hasFailed) && (
          <ButtonRow isEven>
            {locationState !== 'denied' && (
              <Button
                variant="tonal"
                size="compact"
                icon={faLocationCrosshairs}
                label={t('places.currentLocation')}
                isLoading={locationState === 'locating'}
                onPress={actions.pickCurrentLocation}
              />
            )}
            <Button
              variant="tonal"
              size="compact"
              icon={faMapLocationDot}
              label={t('places.pickOnMap')}
              onPress={actions.openPinPicker}
            />
          </ButtonRow>
        )}
        {locationState === 'denied' && text === '' && (
          <Banner
            tone="neutral"
            icon={faLocationCrosshairs}
            title={t('places.locationDenied')}
            action={{
              label: t('common.openSettings'),
              onPress: actions.openSettings,
            }}
          />
        )}
        <SearchNotice text={text} search={search} />
        {status === 'searching' && candidates.length === 0 && (
          <ListSkeleton rowCount={2} />
        )}
        <PlaceSection
          title={t(`places.sections.${hasFailed ? 'suggestions' : 'results'}`)}
          icon={faLocationDot}
          places={candidates}
          {...sectionProps}
        />
        <PlaceSection
          title={t('places.sections.past')}
          icon={faClockRotateLeft}
          places={
            isUnavailable
              ? pastPlaces
              : pastPlaces.slice(0, MAX_PAST_PLACE_COUNT)
          }
          {...sectionProps}
        />
        {candidates.length === 0 && status !== 'searching' && (
          <PlaceSection
            title={t('places.sections.nearby')}
            icon={faLocationDot}
            places={nearbyPlaces}
            {...sectionProps}
          />
        )}
      </ScreenContent>
      {footer}
    </Screen>
  );
}
