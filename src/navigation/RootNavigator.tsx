import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useThemeScheme } from '../theme/ThemeContext';
import { MainStack } from './MainStack';

export function RootNavigator(): ReactElement {
  const scheme = useThemeScheme();
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  return (
    <NavigationContainer theme={theme}>
      <MainStack />
    </NavigationContainer>
  );
}
