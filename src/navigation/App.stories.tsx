import {
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { addDays } from 'date-fns/addDays';
import type { ReactNode } from 'react';
import { buildCompany } from '../../testing/builders';
import { buildCityJob } from '../../testing/cityJob';
import { noop } from '../../testing/noop';
import { CrashScreenView } from '../components/common/CrashBoundary';
import type { Job } from '../domain/job/types';
import { formatIsoDate } from '../domain/time/wallClock';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useThemeScheme } from '../theme/ThemeContext';
import { MainStack } from './MainStack';
import { UnlinkedStack } from './UnlinkedStack';

function StackStory({
  route,
  children,
}: {
  route: InitialState['routes'][number];
  children: ReactNode;
}) {
  const theme = createNavigationTheme(useThemeScheme());
  return (
    <NavigationContainer theme={theme} initialState={{ routes: [route] }}>
      {children}
    </NavigationContainer>
  );
}

const meta = {
  title: 'App',
  component: StackStory,
  args: { route: { name: 'Tour' }, children: <UnlinkedStack /> },
} satisfies Meta<typeof StackStory>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Tour: Story = {
  parameters: { services: { session: null, company: null } },
};

export const SavedJobs: Story = {
  args: { route: { name: 'SavedJobs' } },
  parameters: { services: { session: null, jobs: [buildCityJob()] } },
};

const company = buildCompany({ lastSyncAt: new Date().toISOString() });

function buildSyncedJob(dayOffset: number, overrides: Partial<Job> = {}): Job {
  const date = formatIsoDate(addDays(new Date(), dayOffset));
  return buildCityJob({ date, syncState: 'synced', ...overrides });
}

export const JobsTab: Story = {
  args: { route: { name: 'Tabs' }, children: <MainStack /> },
  parameters: {
    services: {
      company,
      jobs: [
        buildSyncedJob(0),
        buildSyncedJob(3, { name: 'Meter readings, east', shared: true }),
        buildSyncedJob(4, { name: 'Quarterly store audit', state: 'draft' }),
      ],
    },
  },
};

export const CompanyTab: Story = {
  args: {
    route: { name: 'Tabs', params: { screen: 'Company' } },
    children: <MainStack />,
  },
  parameters: {
    services: {
      company,
      jobs: [buildCityJob()],
    },
  },
};

export const Crash: Story = {
  render: () => <CrashScreenView onRetry={noop} />,
};
