export { useIncomingLinkCode } from './hooks/useIncomingLinkCode';
export { LinkScreen } from './screens/LinkScreen';
export { SavedJobsScreen } from './screens/SavedJobsScreen';
