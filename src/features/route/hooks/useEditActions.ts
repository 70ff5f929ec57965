import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../components/ui';
import { isStopPending } from '../../../domain/job/stopQueries';
import type { RouteProps } from '../types';

/** Returns the route edits that both the menu and the timeline offer. */
export function useEditActions({
  state: { job, phase, canEdit },
  actions,
}: RouteProps): SheetAction[] {
  const { t } = useTranslation();
  if (!canEdit) {
    return [];
  }
  const addAction = {
    label: t('route.actions.addStop'),
    icon: faPlus,
    onPress: actions.addStops,
  };
  const optimizeAction = {
    label:
      phase === 'driving'
        ? t('route.actions.optimizeRemaining')
        : t('route.actions.optimizeRoute'),
    icon: faWandMagicSparkles,
    onPress: actions.optimizeRoute,
  };
  const canReorder = job.stops.filter(isStopPending).length > 1;
  return canReorder ? [optimizeAction, addAction] : [addAction];
}
