import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { LinkScreen, SavedJobsScreen } from '../features/link';
import { GuideScreen, TourScreen } from '../features/onboarding';
import { useAppStore, useSetting } from '../services/ServicesContext';
import { MainStack } from './MainStack';
import type { UnlinkedScreenProps, UnlinkedStackParamList } from './types';

const Stack = createNativeStackNavigator<UnlinkedStackParamList>();

function TourStack({ navigation }: UnlinkedScreenProps<'Tour'>): ReactElement {
  return (
    <TourScreen onOpenLink={() => navigation.popTo('Link')}>
      <MainStack />
    </TourScreen>
  );
}

function SavedJobsStack({
  navigation,
}: UnlinkedScreenProps<'SavedJobs'>): ReactElement {
  return (
    <SavedJobsScreen onOpenLink={() => navigation.popTo('Link')}>
      <MainStack />
    </SavedJobsScreen>
  );
}

export function UnlinkedStack(): ReactElement {
  const hasSeenGuide = useSetting('hasSeenGuide');
  const hasSavedAccount = useAppStore(state => state.member !== null);
  return (
    <Stack.Navigator
      initialRouteName={hasSeenGuide || hasSavedAccount ? 'Link' : 'Guide'}
      screenOptions={{ headerShown: false, animationTypeForReplace: 'pop' }}
    >
      <Stack.Screen name="Guide" component={GuideScreen} />
      <Stack.Screen name="Link" component={LinkScreen} />
      <Stack.Screen name="Tour" component={TourStack} />
      <Stack.Screen name="SavedJobs" component={SavedJobsStack} />
    </Stack.Navigator>
  );
}
