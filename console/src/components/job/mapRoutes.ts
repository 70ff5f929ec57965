import type { MapRoute } from '../../../../src/domain/map/protocol';

/** With several routes on one map, only current and late stops keep their ETA chip. */
export function hideMinorEtas(route: MapRoute): MapRoute {
  const pins = route.pins.map(pin =>
    pin.status === 'current' || pin.isLate ? pin : { ...pin, eta: null },
  );
  return { ...route, pins };
}
