export { GuideScreen } from './screens/GuideScreen';
export { TourScreen } from './screens/TourScreen';
