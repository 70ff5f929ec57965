import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { Marker } from 'maplibre-gl';
import type { MapScene } from '../../src/domain/map/protocol';
import { createIcon, createSpan } from './pinElements';

function createMarker(element: HTMLElement, label: string): Marker {
  element.setAttribute('role', 'img');
  element.setAttribute('aria-label', label);
  return new Marker({ element });
}

function createTerminalMarker(icon: IconDefinition, label: string): Marker {
  return createMarker(createSpan('dot terminal', createIcon(icon)), label);
}

/** Returns the start and end markers of every route. */
export function createTerminalMarkers({ routes, labels }: MapScene): Marker[] {
  return routes.flatMap(({ start, end }) => [
    createTerminalMarker(faFlag, labels.start).setLngLat(start),
    ...(end
      ? [createTerminalMarker(faFlagCheckered, labels.end).setLngLat(end)]
      : []),
  ]);
}

export function createPositionMarker({ labels }: MapScene): Marker {
  return createMarker(createSpan('position'), labels.position);
}
