import { act } from '@testing-library/react-native';
import { buildCityJob, recordVisits } from '../../../../testing/cityJob';
import { createFakeMapPage } from '../../../../testing/createFakeMapPage';
import { createFakePlatform } from '../../../../testing/createFakePlatform';
import { renderWithServices } from '../../../../testing/renderWithServices';
import { computeSchedule } from '../../../domain/schedule/computeSchedule';
import { JobMapPreview } from '../JobMapPreview';

it.each([
  [[2, 3, 4, 5], 1],
  [[6], 5],
  [[3, 4, 5, 6], 6],
])(
  'shows pins %j when %i of 6 stops are done',
  async (expectedNumbers, doneCount) => {
    const job = recordVisits(buildCityJob(), Array(doneCount).fill('done'));
    const { MapWebView, listCommands, emitEvent } = createFakeMapPage();
    const platform = { ...(await createFakePlatform()), MapWebView };
    await renderWithServices(
      <JobMapPreview job={job} schedule={computeSchedule(job)} />,
      { platform },
    );

    act(() => emitEvent({ type: 'ready' }));

    const { pins } = listCommands('setScene')[0].scene.routes[0];
    expect(pins.map(pin => pin.number)).toEqual(expectedNumbers);
  },
);
