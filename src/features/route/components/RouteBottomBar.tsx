import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar, Button, ButtonRow } from '../../../components/ui';
import { selectStopsToCopy } from '../../../domain/job/copyJob';
import type { RouteProps } from '../types';

function PlanningButtons({ state, actions }: RouteProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      {state.job.state === 'draft' && (
        <Button
          variant="tonal"
          icon={faWandMagicSparkles}
          label={t('common.optimize')}
          onPress={actions.optimizeRoute}
        />
      )}
      <Button
        icon={faPlay}
        label={t('route.startRoute')}
        onPress={actions.startRoute}
      />
    </ButtonRow>
  );
}

function CompletionButton({ state, actions }: RouteProps): ReactElement {
  const { t } = useTranslation();
  const count = selectStopsToCopy(state.job, 'unfinished').length;
  return count > 0 ? (
    <Button
      icon={faCalendarPlus}
      label={t('route.completed.carryOver', { count })}
      onPress={actions.copyUnfinishedStops}
    />
  ) : (
    <Button label={t('common.backToJobs')} onPress={actions.openJobs} />
  );
}

export function RouteBottomBar(props: RouteProps): ReactElement {
  const { t } = useTranslation();
  const { phase } = props.state;
  return (
    <BottomBar>
      {phase === 'empty' && (
        <Button
          icon={faPlus}
          label={t('route.actions.addStop')}
          onPress={props.actions.addStops}
        />
      )}
      {phase === 'planning' && <PlanningButtons {...props} />}
      {phase === 'completed' && <CompletionButton {...props} />}
    </BottomBar>
  );
}
