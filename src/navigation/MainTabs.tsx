import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconDefinition } from '../components/ui';
import { JobsScreen } from '../features/jobs';
import { useColors } from '../theme/ThemeContext';
import { sizes, typography } from '../theme/tokens';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: IconDefinition,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        icon={icon}
        size={20}
        color={focused ? 'primary' : 'onSurfaceVariant'}
      />
    ),
  };
}

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelStyle: typography.labelStrong,
        tabBarStyle: { height: sizes.appBar + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Jobs"
        component={JobsScreen}
        options={createTabOptions(t('common.tabs.jobs'), faRoute)}
      />
    </Tab.Navigator>
  );
}
