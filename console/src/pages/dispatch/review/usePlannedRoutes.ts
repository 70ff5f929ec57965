import { useTranslation } from 'react-i18next';
import { computeSchedule } from '../../../../../src/domain/schedule/computeSchedule';
import type { Schedule } from '../../../../../src/domain/schedule/types';
import { useMembers } from '../../../api/members';
import { useRouteColor } from '../../../theme/routeColors';
import type { Assignment, Plan } from '../plan/types';

export interface PlannedRoute extends Assignment {
  memberName: string;
  color: string;
  schedule: Schedule;
}

/** Returns the plan's assignments in the order of their members' names. */
export function usePlannedRoutes(plan: Plan): PlannedRoute[] {
  const { t } = useTranslation();
  const members = useMembers().data;
  const getRouteColor = useRouteColor();
  return plan.assignments
    .map(assignment => ({
      ...assignment,
      memberName:
        members?.find(({ id }) => id === assignment.memberId)?.name ??
        t('dispatch.review.removedMember'),
      schedule: computeSchedule(assignment.job),
    }))
    .sort((first, second) => first.memberName.localeCompare(second.memberName))
    .map((route, index) => ({ ...route, color: getRouteColor(index) }));
}
