export { ImportJobFileScreen } from './screens/ImportJobFileScreen';
export { ImportPreviewScreen } from './screens/ImportPreviewScreen';
export { PasteStopsScreen } from './screens/PasteStopsScreen';
export { ScanStopsScreen } from './screens/ScanStopsScreen';
