export { CompanyScreen } from './screens/CompanyScreen';
export { RejectedChangesScreen } from './screens/RejectedChangesScreen';
