import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StopRow } from '../../../components/common/StopRow';
import { Chip, SectionHeader } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';
import { useEditActions } from '../hooks/useEditActions';
import type { TimelineItem } from '../timelineItems';
import type { RouteProps } from '../types';
import { EndRow } from './EndRow';
import { STOP_MENU_BUTTON_WIDTH, StopMenuButton } from './StopMenuButton';

function EditActionChips(props: RouteProps): ReactElement {
  return (
    <View style={styles.chips}>
      {useEditActions(props).map(({ label, icon, onPress }) => (
        <Chip key={label} label={label} icon={icon} onPress={onPress} />
      ))}
    </View>
  );
}

export function TimelineRow({
  item,
  state,
  actions,
}: RouteProps & { item: TimelineItem }): ReactElement {
  const { t } = useTranslation();
  const hasStopMenus = state.canEdit && state.phase === 'driving';
  switch (item.kind) {
    case 'stop':
      return (
        <View style={styles.stop}>
          <StopRow
            stop={item.stop}
            schedule={state.schedule.stops[item.stop.seq]}
            isFirst={item.isFirst}
            isLast={item.isLast}
            onPress={actions.openStop}
            onLongPress={state.canEdit ? actions.openStopMenu : undefined}
          />
          {hasStopMenus && (
            <StopMenuButton stop={item.stop} onPress={actions.openStopMenu} />
          )}
        </View>
      );
    case 'end':
      return (
        <View style={hasStopMenus && styles.menuColumn}>
          <EndRow state={state} place={item.place} isFirst={item.isFirst} />
        </View>
      );
    case 'editActions':
      return <EditActionChips state={state} actions={actions} />;
    case 'finishedHeading':
      return (
        <SectionHeader
          title={t('route.timeline.finished')}
          count={item.stopCount}
        />
      );
  }
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row' },
  menuColumn: { paddingRight: STOP_MENU_BUTTON_WIDTH },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
