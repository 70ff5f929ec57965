import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from '../src/components/common/AppProviders';
import type { Services } from '../src/services/createServices';
import { createFakePlatform, type FakePlatform } from './createFakePlatform';
import {
  createTestServices,
  type TestServicesOptions,
} from './createTestServices';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export interface RenderOptions extends TestServicesOptions {
  platform?: FakePlatform;
}

export interface RenderResult {
  services: Services;
  platform: FakePlatform;
}

/** Renders `element` inside the app's providers, on a fake platform. */
export async function renderWithServices(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<RenderResult> {
  const platform = options.platform ?? (await createFakePlatform());
  const services = await createTestServices(platform, options);
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <AppProviders services={services}>{element}</AppProviders>
    </SafeAreaProvider>,
  );
  return { services, platform };
}
