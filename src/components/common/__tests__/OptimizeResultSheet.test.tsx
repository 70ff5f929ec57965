import { screen } from '@testing-library/react-native';
import { buildJob } from '../../../../testing/builders';
import { noop } from '../../../../testing/noop';
import { pressButton } from '../../../../testing/pressButton';
import { renderWithServices } from '../../../../testing/renderWithServices';
import type { OptimizeResult } from '../../../domain/optimizer/types';
import { computeSchedule } from '../../../domain/schedule/computeSchedule';
import { OptimizeResultSheet } from '../OptimizeResultSheet';

/** The stops are reached 10, 20, ... 60 minutes late. */
const JOB = buildJob({
  defaultDwellMin: 0,
  endMode: 'none',
  stops: buildJob({ stopCount: 6 }).stops.map(stop => ({
    ...stop,
    windowEnd: '08:30',
    travelDurationS: 600,
    travelDistanceM: 1000,
  })),
});

function renderSheet(overrides: Partial<OptimizeResult> = {}) {
  const result: OptimizeResult = {
    outcome: 'reordered',
    savedDurationS: 720,
    savedDistanceM: 4300,
    avoidedLateCount: 0,
    ...overrides,
  };
  return renderWithServices(
    <OptimizeResultSheet
      isOpen
      job={JOB}
      schedule={computeSchedule(JOB)}
      result={result}
      onUndo={noop}
      onClose={noop}
    />,
  );
}

it('says by how much each stop is late', async () => {
  await renderSheet();

  await pressButton('Show all 6');

  expect(screen.getByText('10 min late')).toBeOnTheScreen();
  expect(screen.getByText('1 h late')).toBeOnTheScreen();
});

it('calls a negative saving an addition', async () => {
  await renderSheet({ savedDistanceM: -1200 });

  expect(await screen.findByText('Distance added')).toBeOnTheScreen();
});

it('offers no Undo when the order is unchanged', async () => {
  await renderSheet({ outcome: 'unchanged' });

  await screen.findByRole('heading', { name: 'No better order found' });

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
