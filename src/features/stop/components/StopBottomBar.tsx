import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BottomBar, Button, ButtonRow } from '../../../components/ui';
import { isStopPending } from '../../../domain/job/stopQueries';
import type { StopDetailProps } from '../types';
import { RecordingMeter } from './RecordingMeter';

export function StopBottomBar({
  state: { stop, canEdit, voiceStore },
  actions,
}: StopDetailProps): ReactElement {
  const { t } = useTranslation();
  const recording = useStore(voiceStore, voice => voice.recording);
  if (recording) {
    return (
      <BottomBar>
        <RecordingMeter {...recording} />
        <Button
          size="driving"
          icon={faStop}
          label={t('media.recording.stop')}
          onPress={actions.stopRecording}
        />
      </BottomBar>
    );
  }
  const canMarkDone =
    canEdit && (isStopPending(stop) || stop.status === 'arrived');
  return (
    <BottomBar>
      <ButtonRow>
        <Button
          variant="tonal"
          size="driving"
          icon={faLocationArrow}
          label={t('navigationApps.navigate')}
          onPress={actions.startNavigation}
          onLongPress={actions.chooseNavigationApp}
        />
        {canMarkDone ? (
          <Button
            size="driving"
            icon={faCheck}
            label={t('route.actions.markDone')}
            onPress={actions.markDone}
          />
        ) : (
          <Button
            size="driving"
            label={t('stop.backToRoute')}
            onPress={actions.returnToRoute}
          />
        )}
      </ButtonRow>
    </BottomBar>
  );
}
