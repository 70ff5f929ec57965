import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  type IconDefinition,
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
} from '../../../components/ui';
import type { Place } from '../../../domain/geo/types';

interface PlaceSectionProps {
  title: string;
  icon: IconDefinition;
  places: Place[];
  /** Places that the job already visits. */
  addedPlaces: Place[];
  onPick: (place: Place) => void;
}

function getPlaceKey({ label, address, lat, lng }: Place): string {
  return [label, address, lat, lng].join();
}

export function PlaceSection({
  title,
  icon,
  places,
  addedPlaces,
  onPick,
}: PlaceSectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (places.length === 0) {
    return null;
  }
  const addedKeys = new Set(addedPlaces.map(getPlaceKey));
  return (
    <View role="group" aria-label={title}>
      <SectionHeader title={title} />
      <ListCard>
        {places.map(place => (
          <ListRow
            key={getPlaceKey(place)}
            title={place.label}
            subtitle={place.address}
            leading={<IconTile icon={icon} />}
            trailing={
              addedKeys.has(getPlaceKey(place)) && (
                <Badge
                  tone="success"
                  icon={faCheck}
                  label={t('places.alreadyAdded')}
                />
              )
            }
            onPress={() => onPick(place)}
          />
        ))}
      </ListCard>
    </View>
  );
}
