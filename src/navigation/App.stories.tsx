import {
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';
import { buildCompany } from '../../testing/builders';
import { buildCityJob } from '../../testing/cityJob';
import { CrashBoundary } from '../components/common/CrashBoundary';
import { usePlatform } from '../services/ServicesContext';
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

export const CompanyTab: Story = {
  args: {
    route: { name: 'Tabs', params: { screen: 'Company' } },
    children: <MainStack />,
  },
  parameters: {
    services: {
      company: buildCompany({ lastSyncAt: new Date().toISOString() }),
      jobs: [buildCityJob()],
    },
  },
};

function FailingScreen(): never {
  throw new Error('FailingScreen always throws');
}

function CrashStory() {
  return (
    <CrashBoundary platform={usePlatform()}>
      <FailingScreen />
    </CrashBoundary>
  );
}

export const Crash: Story = { render: () => <CrashStory /> };
