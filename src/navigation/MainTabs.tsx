import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconDefinition } from '../components/ui';
import { CompanyScreen } from '../features/company';
import { JobsScreen } from '../features/jobs';
import { useAppStore } from '../services/ServicesContext';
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
  const isLinked = useAppStore(state => state.session !== null);
  return (
    <Tab.Navigator
      // The tour and the saved jobs have the bar that leads to Link instead.
      tabBar={isLinked ? undefined : () => null}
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
      <Tab.Screen
        name="Company"
        component={CompanyScreen}
        options={createTabOptions(t('common.tabs.company'), faBuilding)}
      />
    </Tab.Navigator>
  );
}
