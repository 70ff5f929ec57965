import fc from 'fast-check';
import {
  buildEntry,
  buildJob,
  buildPlace,
  buildStop,
} from '../../../../testing/builders';
import { getRoutePlaces } from '../../job/legs';
import { END_MODES, STOP_STATUSES } from '../../job/types';
import { computeSchedule } from '../../schedule/computeSchedule';
import {
  buildJobProblem,
  createPlaceMatrix,
  getMovableStops,
} from '../jobProblem';
import { computeArrivals, getInputOrder } from '../objective';
import { optimizeJob } from '../optimizeJob';
import { PROPERTY_SEED, runTask } from './support';

const NOW = new Date(2027, 0, 8, 9, 20);
const VISITED_AT = new Date(2027, 0, 8, 9, 10).toISOString();

const stopArbitrary = fc.record({
  status: fc.oneof(fc.constant('pending'), fc.constantFrom(...STOP_STATUSES)),
  windowStart: fc.constantFrom(null, '08:00', '09:40'),
  windowEnd: fc.constantFrom(null, '09:45', '10:30'),
  dwellMinutes: fc.array(fc.nat(30), { maxLength: 2 }),
});

const jobArbitrary = fc
  .tuple(
    fc.array(stopArbitrary, { maxLength: 5 }),
    fc.constantFrom(...END_MODES),
    fc.boolean(),
  )
  .map(([stopFields, endMode, isPinned]) => {
    const stops = stopFields.map(({ dwellMinutes, ...fields }, index) => {
      const isVisited = !['pending', 'skipped'].includes(fields.status);
      return buildStop({
        ...fields,
        ...(isVisited && { arrivedAt: VISITED_AT, statusAt: VISITED_AT }),
        place: buildPlace({ lat: 60.2 + index / 50 }),
        entries: dwellMinutes.map(dwellMin => buildEntry({ dwellMin })),
      });
    });
    const nextStop = stops.find(stop => stop.status === 'pending');
    return buildJob({
      stops,
      endMode,
      end: endMode === 'place' ? buildPlace({ lng: 25 }) : null,
      state: stops.some(stop => stop.arrivedAt) ? 'in_progress' : 'draft',
      pinnedStopId: isPinned && nextStop ? nextStop.id : null,
    });
  });

const cellsArbitrary = fc.array(fc.option(fc.nat(1800)), {
  minLength: 49,
  maxLength: 49,
});

it('gives each movable stop the arrival and lateness of computeSchedule', () => {
  const property = fc.property(jobArbitrary, cellsArbitrary, (input, cells) => {
    const durations = getRoutePlaces(input).map((_, row) =>
      cells.slice(7 * row, 7 * row + 7),
    );
    const roadMatrix = { durations, distances: durations };
    const { job } = runTask(optimizeJob(input, roadMatrix, NOW));
    const schedule = computeSchedule(job, NOW);

    const problem = runTask(
      buildJobProblem(job, createPlaceMatrix(input, roadMatrix), NOW),
    );
    const order = getInputOrder(problem);
    const arrivals = computeArrivals(problem, order);

    expect(
      order.map(node => ({
        arrivalTimeS: schedule.finishTimeS - arrivals[0] + arrivals[node],
        lateMin: Math.ceil(
          Math.max(0, arrivals[node] - problem.windowEnds[node]) / 60,
        ),
      })),
    ).toEqual(
      getMovableStops(job).map(({ seq }) => ({
        arrivalTimeS: schedule.stops[seq].arrivalTimeS,
        lateMin: schedule.stops[seq].lateMin,
      })),
    );
  });

  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 300 });
});
