import { NavigationContainer } from '@react-navigation/native';
import { MainStack } from '../src/navigation/MainStack';
import type { MainStackParamList } from '../src/navigation/types';
import {
  type RenderOptions,
  type RenderResult,
  renderWithServices,
} from './renderWithServices';

interface Route {
  name: keyof MainStackParamList;
  params?: object;
}

/** Renders the linked member's screens, with `routes` opened above Jobs. */
export function renderMainStack(
  options: RenderOptions = {},
  routes: Route[] = [],
): Promise<RenderResult> {
  return renderWithServices(
    <NavigationContainer
      initialState={{ routes: [{ name: 'Tabs' }, ...routes] }}
    >
      <MainStack />
    </NavigationContainer>,
    options,
  );
}
