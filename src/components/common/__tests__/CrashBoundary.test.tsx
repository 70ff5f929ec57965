import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../../testing/createFakePlatform';
import { pressButton } from '../../../../testing/pressButton';
import { renderWithServices } from '../../../../testing/renderWithServices';
import { Text } from '../../ui';
import { CrashBoundary } from '../CrashBoundary';

const renderError = new Error('render failed');

async function renderFailingChild() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const platform = await createFakePlatform();
  const recordCrash = jest.spyOn(platform.crashReporter, 'recordCrash');
  const Child = jest.fn(() => {
    throw renderError;
  });
  await renderWithServices(
    <CrashBoundary platform={platform}>
      <Child />
    </CrashBoundary>,
  );
  return { Child, recordCrash };
}

afterEach(() => jest.restoreAllMocks());

it('reports a render error as a crash', async () => {
  const { recordCrash } = await renderFailingChild();

  expect(recordCrash).toHaveBeenCalledWith(renderError);
});

it('renders its children again after Try again', async () => {
  const { Child } = await renderFailingChild();
  Child.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
