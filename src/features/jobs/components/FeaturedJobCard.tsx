import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { JobBadges } from '../../../components/common/JobBadges';
import { JobMapPreview } from '../../../components/common/JobMapPreview';
import {
  Button,
  Card,
  IconButton,
  ProgressBar,
  Skeleton,
  Text,
  Touchable,
} from '../../../components/ui';
import type {
  ActiveJobState,
  Job,
  JobSummary,
} from '../../../domain/job/types';
import { useJob } from '../../../hooks/useJob';
import { useRoadLegs } from '../../../hooks/useRoadLegs';
import { useSchedule } from '../../../hooks/useSchedule';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useColors } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';

const MAP_HEIGHT = 150;

const ICON_BY_STATE = {
  draft: faPen,
  planned: faMap,
  in_progress: faLocationArrow,
  completed: faFlagCheckered,
};

interface FeaturedJobCardProps {
  summary: JobSummary;
  /** Under another screen, the card releases its WebView and fetches nothing. */
  isScreenFocused: boolean;
  onPress: () => void;
  onOpenMenu: () => void;
}

function LoadedCard({
  job,
  state,
  summary: { doneCount, stopCount },
  isScreenFocused,
  onPress,
  onOpenMenu,
}: FeaturedJobCardProps & { job: Job; state: ActiveJobState }): ReactElement {
  const { t } = useTranslation();
  const { formatScheduleTime } = useFormatter();
  const schedule = useSchedule(job);
  useRoadLegs(isScreenFocused ? job : null);
  const backgroundColor = useColors().background;
  const hasStops = stopCount > 0;
  const progressText = hasStops
    ? t('jobs.today.progress', { doneCount, count: stopCount })
    : t('common.noStops');
  const finishTime = formatScheduleTime(schedule.finishTimeS);

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onPress()}>
        <View style={[styles.map, { backgroundColor }]}>
          {isScreenFocused && <JobMapPreview job={job} schedule={schedule} />}
        </View>
        <View style={styles.details}>
          <View style={styles.row}>
            <Text variant="title" style={styles.leadingText}>
              {job.name}
            </Text>
            <JobBadges job={job} />
          </View>
          <View style={styles.row}>
            <Text
              variant="caption"
              color="onSurfaceVariant"
              style={styles.leadingText}
            >
              {progressText}
            </Text>
            {hasStops && state !== 'completed' && (
              <Text variant="caption" color="onSurfaceVariant" tabular>
                {t('jobs.today.finish', { time: finishTime })}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      <View style={styles.footer}>
        {hasStops && (
          <ProgressBar label={progressText} fraction={doneCount / stopCount} />
        )}
        <View style={styles.buttons}>
          <Button
            icon={ICON_BY_STATE[state]}
            label={t(`jobs.today.actions.${state}`)}
            onPress={onPress}
            style={styles.primaryButton}
          />
          <IconButton
            icon={faEllipsisVertical}
            iconSize={16}
            color="onSurfaceVariant"
            label={`${t('common.moreActions')}: ${job.name}`}
            onPress={() => onOpenMenu()}
          />
        </View>
      </View>
    </Card>
  );
}

export function FeaturedJobCard(props: FeaturedJobCardProps): ReactElement {
  const { data: job } = useJob(props.summary.id);
  return job && job.state !== 'archived' ? (
    <LoadedCard {...props} job={job} state={job.state} />
  ) : (
    <Skeleton height={2 * MAP_HEIGHT} borderRadius={radii.card} />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  map: { height: MAP_HEIGHT },
  details: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  leadingText: { flexGrow: 1, maxWidth: '100%' },
  footer: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  buttons: { flexDirection: 'row', marginRight: -spacing.lg },
  primaryButton: { flex: 1 },
});
