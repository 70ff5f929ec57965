export { ArchiveScreen } from './screens/ArchiveScreen';
