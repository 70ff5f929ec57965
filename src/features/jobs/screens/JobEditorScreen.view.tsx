import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import {
  AppBar,
  BottomBar,
  Button,
  ButtonRow,
  EmptyState,
  IconButton,
  Screen,
} from '../../../components/ui';
import type { Job, Stop } from '../../../domain/job/types';
import type { Schedule } from '../../../domain/schedule/types';
import { useFormatter } from '../../../i18n/FormatterContext';
import { rowTransition } from '../../../theme/animations';
import { sizes, spacing } from '../../../theme/tokens';
import {
  EditorHeader,
  type EditorHeaderProps,
} from '../components/EditorHeader';
import { EditorStopRow } from '../components/EditorStopRow';
import { styles } from './JobEditorScreen.styles';

/** Only the column of handles starts a drag, so the back swipe keeps working. */
const HANDLE_AREA = { right: 0, width: sizes.touchTarget + spacing.lg };

export interface JobEditorScreenViewProps extends EditorHeaderProps {
  schedule: Schedule;
  actions: EditorHeaderProps['actions'] & {
    openStop: (stop: Stop) => void;
    openStopMenu: (stop: Stop) => void;
    moveStop: (stop: Stop, targetIndex: number) => Promise<Job | null>;
    openJobMenu: () => void;
    openMap: () => void;
    optimizeRoute: () => void;
    goBack: () => void;
  };
}

export function JobEditorScreenView({
  job,
  schedule,
  permissions,
  actions,
}: JobEditorScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const panGesture = useMemo(() => Gesture.Pan().hitSlop(HANDLE_AREA), []);
  // Keeps a dropped row at its new index until the move is saved.
  const [droppedStops, setDroppedStops] = useState<{
    savedStops: Stop[];
    stops: Stop[];
  } | null>(null);
  const stops =
    droppedStops?.savedStops === job.stops ? droppedStops.stops : job.stops;
  const { canEdit } = permissions;

  async function dropStop(
    sourceIndex: number,
    targetIndex: number,
  ): Promise<void> {
    setDroppedStops({
      savedStops: job.stops,
      stops: reorderItems(stops, sourceIndex, targetIndex),
    });
    if (!(await actions.moveStop(stops[sourceIndex], targetIndex))) {
      setDroppedStops(null);
    }
  }

  return (
    <Screen>
      <AppBar
        title={job.name}
        subtitle={t('jobEditor.subtitle', {
          date: formatDate(job.date),
          time: formatTime(job.departureTime),
        })}
        onBack={actions.goBack}
        actions={
          canEdit && (
            <IconButton
              icon={faEllipsis}
              label={t('common.moreActions')}
              onPress={actions.openJobMenu}
            />
          )
        }
      />
      <ReorderableList
        data={stops}
        keyExtractor={stop => stop.id}
        renderItem={({ item: stop, index }) => (
          <EditorStopRow
            stop={stop}
            schedule={schedule.stops[stop.seq]}
            isFirst={index === 0}
            isLast={index === stops.length - 1}
            onPress={actions.openStop}
            onOpenMenu={canEdit ? actions.openStopMenu : undefined}
          />
        )}
        ListHeaderComponent={
          <EditorHeader job={job} permissions={permissions} actions={actions} />
        }
        ListEmptyComponent={
          <EmptyState
            icon={faLocationDot}
            title={t('common.noStops')}
            message={t('jobEditor.empty.message')}
          />
        }
        panGesture={panGesture}
        itemLayoutAnimation={rowTransition}
        windowSize={7}
        onReorder={({ from, to }) => dropStop(from, to)}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      <BottomBar>
        <ButtonRow>
          <Button
            variant={canEdit ? 'tonal' : 'filled'}
            icon={faMap}
            label={t('jobEditor.map')}
            onPress={actions.openMap}
          />
          {canEdit && (
            <Button
              icon={faWandMagicSparkles}
              label={t('common.optimize')}
              disabled={stops.length === 0}
              onPress={actions.optimizeRoute}
            />
          )}
        </ButtonRow>
      </BottomBar>
    </Screen>
  );
}
