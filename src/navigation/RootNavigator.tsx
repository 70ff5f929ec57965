import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useIncomingLinkCode } from '../features/link';
import { useAppStore } from '../services/ServicesContext';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useThemeScheme } from '../theme/ThemeContext';
import { MainStack } from './MainStack';
import type { UnlinkedStackParamList } from './types';
import { UnlinkedStack } from './UnlinkedStack';

export function RootNavigator(): ReactElement {
  const scheme = useThemeScheme();
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  const isLinked = useAppStore(state => state.session !== null);
  const navigationRef = useNavigationContainerRef<UnlinkedStackParamList>();

  useIncomingLinkCode(code =>
    navigationRef.navigate('Link', { code }, { pop: true }),
  );

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      {isLinked ? <MainStack /> : <UnlinkedStack />}
    </NavigationContainer>
  );
}
