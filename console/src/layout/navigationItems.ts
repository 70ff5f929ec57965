import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import type { ParseKeys } from 'i18next';

interface NavigationGroup {
  titleKey: ParseKeys;
  items: { path: string; labelKey: ParseKeys; icon: IconDefinition }[];
}

export const NAVIGATION_GROUPS: NavigationGroup[] = [
  {
    titleKey: 'shell.navigation.fieldWork',
    items: [
      { path: '/board', labelKey: 'board.title', icon: faMapLocationDot },
      { path: '/dispatch', labelKey: 'dispatch.title', icon: faRoute },
    ],
  },
  {
    titleKey: 'shell.navigation.administration',
    items: [
      { path: '/members', labelKey: 'members.title', icon: faUserGroup },
      { path: '/link-codes', labelKey: 'linkCodes.title', icon: faLink },
      { path: '/devices', labelKey: 'devices.title', icon: faMobileScreen },
      { path: '/company', labelKey: 'company.title', icon: faBuilding },
      { path: '/audit-log', labelKey: 'audit.title', icon: faClockRotateLeft },
    ],
  },
];
