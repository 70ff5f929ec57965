import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationContainerRef,
  type Route,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import {
  type RenderOptions,
  type RenderResult,
  renderWithServices,
} from './renderWithServices';

const Stack = createNativeStackNavigator();

function EmptyScreen(): null {
  return null;
}

/**
 * Renders a stack that holds `routes`. A null component stands for a screen that
 * the test only navigates to.
 */
export async function renderScreens(
  componentsByName: Record<string, ComponentType | null>,
  routes: { name: string; params?: object }[],
  options?: RenderOptions,
): Promise<
  RenderResult & {
    navigationRef: NavigationContainerRef<object>;
    getCurrentRoute(): Route<string> | undefined;
  }
> {
  const navigationRef = createNavigationContainerRef();
  const result = await renderWithServices(
    <NavigationContainer ref={navigationRef} initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(componentsByName).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component ?? EmptyScreen}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
  return {
    ...result,
    navigationRef,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
  };
}
