import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export interface JobParams {
  jobId: string;
}

export interface StopParams extends JobParams {
  stopId: string;
}

/** `path` is a `FileStore` path. */
export type ImportSource =
  | { kind: 'file'; path: string; name: string }
  | { kind: 'text'; text: string }
  | { kind: 'lines'; lines: string[] };

export type TabParamList = {
  Jobs: undefined;
  Company: undefined;
};

export type MainStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  JobSearch: undefined;
  /** With `importSource`, the new job continues to the import preview. */
  NewJob: { importSource: ImportSource } | undefined;
  JobDetails: JobParams;
  CopyJob: JobParams & { stops: 'all' | 'unfinished' };
  ShareJob: JobParams;
  JobEditor: JobParams;
  AddStops: JobParams;
  StopEditor: StopParams;
  Route: JobParams;
  StopDetail: StopParams;
  /** Without `entryId`, the screen adds an entry. */
  EntryEditor: StopParams & { entryId?: string };
  StopCamera: StopParams;
  PhotoViewer: StopParams & { mediaId: string };
  PasteStops: JobParams;
  ScanStops: JobParams;
  ImportPreview: JobParams & { source: ImportSource };
  ImportJobFile: { path: string; name: string };
  Export: JobParams;
  Archive: undefined;
  Conflict: JobParams;
  RejectedChanges: undefined;
  Settings: undefined;
};

export type UnlinkedStackParamList = {
  Guide: undefined;
  Link: { code: string } | undefined;
  Tour: undefined;
  SavedJobs: undefined;
};

export type MainNavigation = NativeStackNavigationProp<MainStackParamList>;

export type MainScreenProps<Name extends keyof MainStackParamList> =
  NativeStackScreenProps<MainStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    MainScreenProps<keyof MainStackParamList>
  >;

export type UnlinkedScreenProps<Name extends keyof UnlinkedStackParamList> =
  NativeStackScreenProps<UnlinkedStackParamList, Name>;
