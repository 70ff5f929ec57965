import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Platform } from '../platform/types';
import type { AppState } from '../store/appStore';
import type { Settings } from '../store/settingsStore';
import type { Services } from './createServices';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}

export function usePlatform(): Platform {
  return useServices().platform;
}

export function useAppStore<Value>(select: (state: AppState) => Value): Value {
  return useStore(useServices().store, select);
}

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useStore(useServices().settings, settings => settings[key]);
}
