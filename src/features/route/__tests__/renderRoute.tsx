import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { createFakeMapPage } from '../../../../testing/createFakeMapPage';
import { createFakePlatform } from '../../../../testing/createFakePlatform';
import { renderWithServices } from '../../../../testing/renderWithServices';
import { RouteScreen } from '../screens/RouteScreen';

const Stack = createNativeStackNavigator();
const DESTINATIONS = ['StopDetail', 'JobEditor', 'AddStops', 'CopyJob'];

function EmptyScreen() {
  return null;
}

export async function renderRoute(job, { platformOverrides, ...options } = {}) {
  const mapPage = createFakeMapPage();
  const navigationRef = createNavigationContainerRef();
  const platform = {
    ...(await createFakePlatform()),
    MapWebView: mapPage.MapWebView,
    ...platformOverrides,
  };
  const { services } = await renderWithServices(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name="Route"
          component={RouteScreen}
          initialParams={{ jobId: job.id }}
        />
        {DESTINATIONS.map(name => (
          <Stack.Screen key={name} name={name} component={EmptyScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    { ...options, platform, jobs: [job] },
  );
  await screen.findByRole('button', { name: 'More actions' });
  await act(async () => mapPage.emitEvent({ type: 'ready' }));
  return {
    platform,
    mapPage,
    getStoredJob: () => services.jobs.getJob(job.id),
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
  };
}
