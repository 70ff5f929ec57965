import { faFileZipper } from '@fortawesome/free-solid-svg-icons/faFileZipper';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Job, type Media, MEDIA_KINDS } from '../../domain/job/types';
import { listMedia } from '../../domain/jobFile/format';
import { useFormatter } from '../../i18n/FormatterContext';
import { spacing } from '../../theme/tokens';
import { Card, IconTile, Text } from '../ui';
import { JobBadges } from './JobBadges';
import { joinDetails } from './joinDetails';

/** Returns "3 photos · 1 voice clip". */
export function describeMediaCounts(t: TFunction, media: Media[]): string {
  return joinDetails(
    MEDIA_KINDS.map(kind => {
      const count = media.filter(item => item.kind === kind).length;
      return count > 0 && t(`common.${kind}Count`, { count });
    }),
  );
}

/** Summarizes the job that is being exported or imported. */
export function JobFileCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <Card style={styles.card}>
      <IconTile icon={faFileZipper} size={48} />
      <View style={styles.texts}>
        <Text variant="title">{job.name}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {joinDetails([
            formatDate(job.date),
            t('jobFile.stopCount', { count: job.stops.length }),
            describeMediaCounts(t, listMedia(job)),
          ])}
        </Text>
        <View style={styles.badges}>
          <JobBadges job={job} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
