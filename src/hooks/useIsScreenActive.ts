import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useAppStateListener } from './useAppStateListener';

/** Whether the screen is on top and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const [isInForeground, setIsInForeground] = useState(true);
  useAppStateListener('active', () => setIsInForeground(true));
  useAppStateListener('inactive', () => setIsInForeground(false));
  useAppStateListener('background', () => setIsInForeground(false));
  return useIsFocused() && isInForeground;
}
