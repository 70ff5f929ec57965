import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { JobSummary } from '../../domain/job/types';
import { useFormatter } from '../../i18n/FormatterContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Card, IconButton, Text, Touchable } from '../ui';
import { JobBadges } from './JobBadges';
import { joinDetails } from './joinDetails';

interface JobCardProps {
  job: JobSummary;
  /** What the date tile shows above the day of the month. */
  dateLabel: 'weekday' | 'month';
  caption?: string | null;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function JobCard({
  job,
  dateLabel,
  caption,
  onPress,
  onOpenMenu,
}: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const styles = useStyles();
  const { name, date, doneCount, stopCount } = job;
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <View style={styles.dateTile}>
          <Text variant="label" color="onSurfaceVariant">
            {formatDate(
              date,
              dateLabel === 'month' ? 'MMM' : 'EEE',
            ).toUpperCase()}
          </Text>
          <Text variant="title">{formatDate(date, 'd')}</Text>
        </View>
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <View style={styles.details}>
            <Text variant="caption" color="onSurfaceVariant">
              {joinDetails([
                !isThisYear(parseISO(date)) && formatDate(date, 'yyyy'),
                t('common.jobProgress', { doneCount, stopCount }),
              ])}
            </Text>
            <JobBadges job={job} />
          </View>
          {caption ? (
            <Text variant="caption" color="primary">
              {caption}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <IconButton
        icon={faEllipsisVertical}
        iconSize={16}
        color="onSurfaceVariant"
        label={`${t('common.moreActions')}: ${name}`}
        onPress={() => onOpenMenu()}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  dateTile: {
    alignItems: 'center',
    minWidth: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  texts: { flex: 1, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
}));
