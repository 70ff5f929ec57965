import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';

/** The two columns of every comparison, from left to right. */
export const COPIES = [
  { choice: 'phone', icon: faMobileScreen, tone: 'primary' },
  { choice: 'company', icon: faBuilding, tone: 'shared' },
] as const;
