import type { StoreApi } from 'zustand/vanilla';
import type { EarlierNote } from '../../db/placeQueries';
import type { Job, Media, Stop, StopStatus } from '../../domain/job/types';
import type { StopSchedule } from '../../domain/schedule/types';
import type { DevicePermission } from '../../platform/permissions';
import type { EntryDraft } from './entryDrafts';
import type { VoiceState } from './voiceController';

export type CapturePermission = Exclude<DevicePermission, 'location'>;

export interface LoadedStop {
  job: Job;
  stop: Stop;
  drafts: EntryDraft[];
}

export interface MediaState {
  isDenied: Record<CapturePermission, boolean>;
  isAddingPhotos: boolean;
  /** A store, so that audio progress renders only the parts that show it. */
  voiceStore: StoreApi<VoiceState>;
}

export interface MediaActions {
  openCamera(): void;
  pickPhotos(): void;
  openPhoto(photo: Media): void;
  startRecording(): void;
  stopRecording(): void;
  togglePlayback(clip: Media): void;
  deleteClip(clip: Media): void;
  openSettings(): void;
}

export interface StopDetailState extends LoadedStop, MediaState {
  schedule: StopSchedule;
  canEdit: boolean;
  canAddMedia: boolean;
  earlierNotes: EarlierNote[];
}

export interface StopDetailActions extends MediaActions {
  goBack(): void;
  returnToRoute(): void;
  editStop(): void;
  openConflict(): void;
  copyAddress(): void;
  startNavigation(): void;
  chooseNavigationApp(): void;
  changeStatus(status: StopStatus): void;
  markDone(): void;
  /** Without `entryId`, adds an entry. */
  openEntry(entryId?: string): void;
}

export interface StopDetailProps {
  state: StopDetailState;
  actions: StopDetailActions;
}
