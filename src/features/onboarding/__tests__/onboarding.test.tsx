import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressButton } from '../../../../testing/pressButton';
import {
  FRESH_INSTALL,
  renderRootNavigator,
} from '../../../../testing/renderRootNavigator';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T10:00') }));

async function renderTour() {
  await renderRootNavigator(FRESH_INSTALL);
  await pressButton('Skip');
  await pressButton('Take a tour first');
}

describe('the setup guide', () => {
  it('opens on a fresh install', async () => {
    await renderRootNavigator(FRESH_INSTALL);

    expect(await screen.findByRole('heading')).toHaveTextContent(
      'Start with a link code',
    );
  });

  it('shows the next card after a swipe', async () => {
    await renderRootNavigator(FRESH_INSTALL);
    const contentOffset = { x: Dimensions.get('window').width, y: 0 };

    fireEvent.scroll(await screen.findByRole('heading'), {
      nativeEvent: { contentOffset },
    });

    expect(screen.getByRole('heading')).toHaveTextContent(
      'Allow only what you use',
    );
  });

  it('opens again from the Back button of Link', async () => {
    await renderRootNavigator(FRESH_INSTALL);
    await pressButton('Skip');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });
});

describe('the tour', () => {
  it('says that its jobs are samples', async () => {
    await renderTour();

    expect(
      await screen.findByText('City centre inspections'),
    ).toBeOnTheScreen();
    expect(screen.getByText("You're looking at sample jobs")).toBeOnTheScreen();
    expect(screen.queryByText('Not synced yet')).toBeNull();
  });

  it('offers no way to change a status', async () => {
    await renderTour();

    await pressButton('Continue route');

    expect(
      await screen.findByRole('button', { name: 'Navigate' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Arrived' })).toBeNull();
  });

  it('leads to Link from a nested screen', async () => {
    await renderTour();
    await pressButton('Continue route');

    await pressButton('Enter link code');

    expect(await screen.findByRole('heading')).toHaveTextContent(
      'Join your company',
    );
  });

  it('searches the sample jobs', async () => {
    await renderTour();
    await pressButton('Search jobs');

    fireEvent.changeText(await screen.findByRole('searchbox'), 'follow aurora');

    expect(
      await screen.findByText('Has the stop Aurora Clinic, Rikhardinkatu 2'),
    ).toBeOnTheScreen();
  });
});
