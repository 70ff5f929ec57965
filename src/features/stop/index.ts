export { EntryEditorScreen } from './screens/EntryEditorScreen';
export { PhotoViewerScreen } from './screens/PhotoViewerScreen';
export { StopCameraScreen } from './screens/StopCameraScreen';
export { StopDetailScreen } from './screens/StopDetailScreen';
