import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ArchiveScreen } from '../features/archive';
import { RejectedChangesScreen } from '../features/company';
import { ConflictScreen } from '../features/conflict';
import { ExportScreen } from '../features/export';
import {
  ImportJobFileScreen,
  ImportPreviewScreen,
  PasteStopsScreen,
  ScanStopsScreen,
} from '../features/import';
import {
  AddStopsScreen,
  CopyJobScreen,
  JobDetailsScreen,
  JobEditorScreen,
  JobSearchScreen,
  NewJobScreen,
  ShareJobScreen,
  StopEditorScreen,
} from '../features/jobs';
import { RouteScreen } from '../features/route';
import { SettingsScreen } from '../features/settings';
import {
  EntryEditorScreen,
  PhotoViewerScreen,
  StopCameraScreen,
  StopDetailScreen,
} from '../features/stop';
import { MainTabs } from './MainTabs';
import type { MainStackParamList } from './types';

const Stack = createNativeStackNavigator<MainStackParamList>();

export function MainStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="JobSearch" component={JobSearchScreen} />
      <Stack.Screen name="NewJob" component={NewJobScreen} />
      <Stack.Screen name="JobDetails" component={JobDetailsScreen} />
      <Stack.Screen name="CopyJob" component={CopyJobScreen} />
      <Stack.Screen name="ShareJob" component={ShareJobScreen} />
      <Stack.Screen name="JobEditor" component={JobEditorScreen} />
      <Stack.Screen name="AddStops" component={AddStopsScreen} />
      <Stack.Screen name="StopEditor" component={StopEditorScreen} />
      <Stack.Screen name="Route" component={RouteScreen} />
      <Stack.Screen name="StopDetail" component={StopDetailScreen} />
      <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
      <Stack.Screen
        name="StopCamera"
        component={StopCameraScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        // The back swipe of iOS would take the gesture that changes the photo.
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="PasteStops" component={PasteStopsScreen} />
      <Stack.Screen name="ScanStops" component={ScanStopsScreen} />
      <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
      <Stack.Screen name="ImportJobFile" component={ImportJobFileScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Archive" component={ArchiveScreen} />
      <Stack.Screen name="Conflict" component={ConflictScreen} />
      <Stack.Screen name="RejectedChanges" component={RejectedChangesScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
