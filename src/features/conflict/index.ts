export { ConflictScreen } from './screens/ConflictScreen';
