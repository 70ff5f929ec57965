import { Accordion } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildMapRoute } from '../../../../../src/domain/map/buildMapRoute';
import type { MapPin, MapRoute } from '../../../../../src/domain/map/protocol';
import { useFormatter } from '../../../../../src/i18n/FormatterContext';
import { MapLayout } from '../../../components/job/MapLayout';
import { hideMinorEtas } from '../../../components/job/mapRoutes';
import { StopSummary } from '../../../components/job/StopSummary';
import type { Plan } from '../plan/types';
import { RouteHeader } from './RouteHeader';
import { SelectableStop, type StopSelection } from './SelectableStop';
import { UnassignedHeader, UnassignedStops } from './UnassignedStops';
import type { PlannedRoute } from './usePlannedRoutes';

const UNASSIGNED_ITEM = 'unassigned';

interface PlanRoutesProps {
  plan: Plan;
  routes: PlannedRoute[];
  selectedIds: Set<string>;
  onSelectionChange: (stopIds: Set<string>) => void;
}

/** Only the open item renders its stops, because a plan has up to 2,000. */
export function PlanRoutes({
  plan,
  routes,
  selectedIds,
  onSelectionChange,
}: PlanRoutesProps): ReactElement {
  const { t } = useTranslation();
  const formatEta = useFormatter().formatScheduleTime;
  const [openItem, setOpenItem] = useState<string | null>(null);
  const selection: StopSelection = {
    selectedIds,
    toggleStop(stopId) {
      const stopIds = new Set(selectedIds);
      onSelectionChange(stopIds.delete(stopId) ? stopIds : stopIds.add(stopId));
    },
  };

  function highlightSelectedPin(pin: MapPin): MapPin {
    return selectedIds.has(pin.id) ? { ...pin, status: 'current' } : pin;
  }

  function buildRoute({ job, schedule, color }: PlannedRoute): MapRoute {
    const route = buildMapRoute(job, schedule, { formatEta, color });
    return hideMinorEtas({
      ...route,
      pins: route.pins.map(highlightSelectedPin),
    });
  }

  return (
    <MapLayout
      listLabel={t('board.figures.jobs')}
      listWidth="420px"
      reservedHeight={334}
      routes={routes.map(buildRoute)}
      onPinPress={(_, stopId) => selection.toggleStop(stopId)}
    >
      <Accordion
        value={openItem}
        onChange={setOpenItem}
        order={2}
        transitionDuration={0}
        styles={{
          content: { padding: '0 0 8px' },
          control: { paddingInline: 20 },
          label: { paddingBlock: 14 },
        }}
      >
        {plan.unassignedStops.length > 0 && (
          <Accordion.Item value={UNASSIGNED_ITEM}>
            <Accordion.Control>
              <UnassignedHeader plan={plan} />
            </Accordion.Control>
            <Accordion.Panel>
              {openItem === UNASSIGNED_ITEM && (
                <UnassignedStops plan={plan} selection={selection} />
              )}
            </Accordion.Panel>
          </Accordion.Item>
        )}
        {routes.map(route => (
          <Accordion.Item key={route.memberId} value={route.memberId}>
            <Accordion.Control>
              <RouteHeader route={route} settings={plan.settings} />
            </Accordion.Control>
            <Accordion.Panel>
              {openItem === route.memberId &&
                route.job.stops.map(stop => (
                  <SelectableStop
                    key={stop.id}
                    stopId={stop.id}
                    selection={selection}
                  >
                    <StopSummary
                      stop={stop}
                      stopSchedule={route.schedule.stops[stop.seq]}
                      color={route.color}
                    />
                  </SelectableStop>
                ))}
            </Accordion.Panel>
          </Accordion.Item>
        ))}
      </Accordion>
    </MapLayout>
  );
}
